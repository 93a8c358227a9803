import { existsSync } from 'node:fs';
import { find, missing, readElements } from './files.mjs';
import { NATIVE_LIBRARIES } from './libraries.mjs';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const PACKAGE = 'app.daymoon';
export const RES = `${MAIN}/res`;

/** The `android:name` of each element with this tag. */
export const namesOf = (path, tag) =>
  readElements(path)
    .filter(element => element.tag === tag)
    .map(element => element.attributes['android:name']);

const valuesOf = path =>
  readElements(path).flatMap(({ attributes, text }) => [
    ...Object.values(attributes),
    text,
  ]);

function resourcesIn(path) {
  const [folder, file] = path.split('/').slice(-2);
  const [type] = folder.split('-');
  return type === 'values'
    ? readElements(path)
        .filter(element => element.parent === 'resources')
        .map(({ tag, attributes }) => `@${tag}/${attributes.name}`)
    : [`@${type}/${file.split('.')[0]}`];
}

export function* checkResources() {
  const defined = find(RES, /\.(xml|png|webp)$/).flatMap(resourcesIn);
  for (const path of find(MAIN, /\.xml$/)) {
    yield* missing(
      valuesOf(path).filter(value => /^@(?!id\/)\w+\//.test(value)),
      defined,
      resource => `${path} names ${resource}, which does not exist.`,
    );
    yield* readElements(path)
      .filter(({ tag, text }) => tag === 'string' && /(?<!\\)'/.test(text))
      .map(
        ({ attributes }) =>
          `${path}: ${attributes.name} has an unescaped apostrophe.`,
      );
  }
}

export function* checkComponents() {
  const sources = `${MAIN}/java`;
  const classes = find(sources, /\.kt$/).map(path =>
    path.slice(sources.length + 1, -'.kt'.length).replaceAll('/', '.'),
  );
  for (const path of [MANIFEST, ...find(`${RES}/xml`, /\.xml$/)]) {
    yield* missing(
      valuesOf(path)
        .map(value => value.replace(/^\.(?=\w)/, `${PACKAGE}.`))
        .filter(value => value.startsWith(`${PACKAGE}.`)),
      classes,
      name => `${path} names the class ${name}, which has no source.`,
    );
  }
}

/** A library must not add a permission without our manifest deciding on it. */
export function* checkPermissions() {
  const decided = namesOf(MANIFEST, 'uses-permission');
  for (const name of NATIVE_LIBRARIES.android) {
    const path = `node_modules/${name}/android/src/main/AndroidManifest.xml`;
    yield* missing(
      existsSync(path) ? namesOf(path, 'uses-permission') : [],
      decided,
      permission => `${name} merges in ${permission}: declare or remove it.`,
    );
  }
}
