import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { find, missing, readJson } from './files.mjs';

const libraries = Object.keys(readJson('package.json').dependencies).filter(
  name => name !== 'react-native',
);

export const NATIVE_LIBRARIES = {
  android: libraries.filter(name =>
    existsSync(`node_modules/${name}/android/src`),
  ),
  ios: libraries.filter(name =>
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
  ),
};

function reactNative(...args) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new Error(`react-native ${args[0]} failed:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function* checkAutolinking() {
  const { dependencies } = JSON.parse(reactNative('config'));
  for (const [platform, names] of Object.entries(NATIVE_LIBRARIES)) {
    yield* names
      .filter(name => !dependencies[name]?.platforms[platform])
      .map(name => `${name} is not linked on ${platform}.`);
  }
}

export function* checkCodegen() {
  for (const [platform, names] of Object.entries(NATIVE_LIBRARIES)) {
    const specs = names
      .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
      .filter(config => config?.name)
      .map(config => config.name);
    const output = mkdtempSync(join(tmpdir(), 'daymoon-codegen-'));
    try {
      reactNative('codegen', '--platform', platform, '--outputPath', output);
      yield* missing(
        specs,
        find(output, /./).map(path => basename(path, '.h')),
        spec => `Nothing was generated for ${spec} on ${platform}.`,
      );
    } finally {
      rmSync(output, { recursive: true, force: true });
    }
  }
}
