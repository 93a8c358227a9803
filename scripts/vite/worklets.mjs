import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';

const CACHE = new URL('../../node_modules/.cache/worklets/', import.meta.url);

async function compile(source, filename) {
  const { transformAsync } = await import('@babel/core');
  const jsx = filename.endsWith('.ts') ? [] : ['jsx'];
  const { code, map } = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: ['typescript', ...jsx] },
    plugins: ['react-native-worklets/plugin'],
  });
  return { code, map };
}

/** Babel takes most of a cold build's time. `npm ci` empties this cache. */
async function compileOnce(source, id) {
  const [filename] = id.split('?');
  const inputs = [compile, process.env.NODE_ENV, filename, source].join('\0');
  const file = new URL(
    createHash('sha256').update(inputs).digest('hex'),
    CACHE,
  );
  try {
    return JSON.parse(await readFile(file, 'utf8'));
  } catch {
    const result = await compile(source, filename);
    await mkdir(CACHE, { recursive: true });
    await writeFile(file, JSON.stringify(result));
    return result;
  }
}

/** Compiles Reanimated's worklets as on the phone. It replaces no module. */
export const worklets = () => ({
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?(\?|$)/,
        exclude:
          /node_modules\/(?!@gorhom\/|react-native-(reanimated|worklets|gesture-handler)\/)/,
      },
      code: /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"]/,
    },
    handler: compileOnce,
  },
});
