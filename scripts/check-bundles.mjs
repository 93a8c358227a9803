// Makes each platform's release bundle, compiles it as Hermes would, and checks
// that it holds only the app and its libraries.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

const OUT = 'build/bundles';
const HERMESC = join(
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);
const NEVER_SHIPPED = [
  /^(dev|test|bench|scripts)\//,
  /^(src|libs)\/.*\.test\.tsx?$/,
  /^node_modules\/(react-native-web|react-dom|openai|@google\/genai)\//,
];

const run = (file, args) =>
  execFileSync(file, args, { stdio: ['ignore', 'ignore', 'inherit'] });
const megabytes = path => `${(statSync(path).size / 1e6).toFixed(2)} MB`;

function bundle(platform) {
  const script = join(OUT, `${platform}.js`);
  const options = {
    platform,
    dev: 'false',
    minify: 'true',
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': `${script}.map`,
  };
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
  return script;
}

function checkedSources(script) {
  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  const paths = sources.map(path =>
    relative('.', resolve(path)).replaceAll(sep, '/'),
  );
  // Were the paths in another form, the check below would pass on anything.
  if (!paths.includes('libs/device/services.ts')) {
    throw new Error(`${script} does not hold the phone's services.`);
  }
  const strays = paths.filter(path => NEVER_SHIPPED.some(no => no.test(path)));
  if (strays.length > 0) {
    throw new Error(`${script} must not hold:\n${strays.join('\n')}`);
  }
  return paths;
}

mkdirSync(OUT, { recursive: true });
for (const platform of ['android', 'ios']) {
  const script = bundle(platform);
  const modules = checkedSources(script).length;
  const bytecode = join(OUT, `${platform}.hbc`);
  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  console.log(
    `${platform}: ${modules} modules, ${megabytes(script)} of JavaScript, ${megabytes(bytecode)} of bytecode`,
  );
}
