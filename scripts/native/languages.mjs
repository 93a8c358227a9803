import { namesOf, RES } from './android.mjs';
import { find, missing, readElements, readJson, readText } from './files.mjs';
import { readProject } from './xcode.mjs';

/** Where Android's resource folders do not go by the language's code. */
const ANDROID_FOLDERS = {
  en: 'values',
  he: 'values-iw',
  id: 'values-in',
  'zh-Hans': 'values-b+zh+Hans',
  'zh-Hant': 'values-b+zh+Hant',
};

// Node 20 cannot import TypeScript, so the list is read from the source's text.
const CODES = readText('libs/common/models/settings.ts')
  .match(/LANGUAGE_CODES = \[([^\]]+)\]/)[1]
  .match(/[\w-]+/g);

const androidStrings = code =>
  find(`${RES}/${ANDROID_FOLDERS[code] ?? `values-${code}`}`, /\.xml$/)
    .flatMap(readElements)
    .filter(({ tag, text }) => tag === 'string' && text)
    .filter(({ attributes }) => attributes.translatable !== 'false')
    .map(({ attributes }) => attributes.name);

export function* checkAndroidLanguages() {
  yield* missing(
    CODES,
    namesOf(`${RES}/xml/locale_config.xml`, 'locale'),
    code => `locale_config.xml lacks ${code}.`,
  );
  const names = androidStrings('en');
  for (const code of CODES) {
    yield* missing(
      names,
      androidStrings(code),
      name => `${code} lacks ${name}.`,
    );
  }
}

const usageTextsPath = code => `ios/Daymoon/${code}.lproj/InfoPlist.strings`;

function readUsageTexts(code) {
  const lines = readText(usageTextsPath(code)).split(/\r?\n/).filter(Boolean);
  return Object.fromEntries(
    lines.map(line => {
      const entry = line.match(/^"(\w+)" = "((?:[^"\\]|\\.)+)";$/);
      if (!entry) {
        throw new Error(
          `${usageTextsPath(code)} has a malformed line: ${line}`,
        );
      }
      return entry.slice(1);
    }),
  );
}

function* checkUsageTexts(info) {
  const keys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  for (const code of CODES) {
    const texts = readUsageTexts(code);
    const present = Object.keys(texts);
    yield* missing(keys, present, key => `${code} lacks ${key}.`);
    yield* missing(
      present,
      keys,
      key => `Info.plist lacks ${key}, which ${code} has.`,
    );
    yield* present
      .filter(key => code !== 'en' && texts[key] === info[key])
      .map(key => `${code} has ${key} in English.`);
  }
}

export function* checkIosLanguages() {
  const { app, files, regions } = readProject();
  yield* missing(CODES, regions, code => `knownRegions lacks ${code}.`);
  yield* missing(
    CODES,
    app.info.CFBundleLocalizations,
    code => `CFBundleLocalizations lacks ${code}.`,
  );
  yield* missing(
    CODES.map(usageTextsPath),
    files,
    path => `The project lacks ${path}.`,
  );
  if (!app.resources.includes('ios/Daymoon/InfoPlist.strings')) {
    yield `${app.name} does not bundle InfoPlist.strings.`;
  }
  yield* checkUsageTexts(app.info);

  const { strings } = readJson('ios/DaymoonWidget/Localizable.xcstrings');
  for (const [key, { localizations = {} }] of Object.entries(strings)) {
    yield* missing(
      CODES,
      Object.keys(localizations),
      code => `${code} lacks the widget text "${key}".`,
    );
  }
}
