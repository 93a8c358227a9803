import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(dir => join(dir, name))).find(existsSync);
  if (!found) {
    throw new Error(
      'The journeys need Chromium. Put it on PATH, or set CHROMIUM_PATH to it.',
    );
  }
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
  ],
};
