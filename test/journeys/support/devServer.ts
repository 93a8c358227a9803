import { spawn } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';

/** Runs `npm run dev` with no dependency prepared, as on a fresh clone. */
export function startDevServer(port: number) {
  const args = ['run', 'dev', '--', '--port', String(port), '--force'];
  // A process group of its own, so that stopping npm stops Vite too.
  const server = spawn('npm', args, { detached: true });
  let output = '';

  const address = new Promise<string>((resolve, reject) => {
    function read(chunk: Buffer) {
      output += stripVTControlCharacters(String(chunk));
      const [, url] = /Local:\s+(\S+)\//.exec(output) ?? [];
      if (url) {
        resolve(url);
      }
    }
    server.stdout.on('data', read);
    server.stderr.on('data', read);
    server.on('error', reject);
    server.on('close', () => reject(new Error(output)));
  });

  return {
    address,
    output: () => output,
    stop() {
      if (server.pid && server.exitCode === null) {
        process.kill(-server.pid);
      }
    },
  };
}
