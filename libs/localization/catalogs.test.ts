import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import 'intl-pluralrules';
import { LANGUAGE_CODES } from '../common/models/settings';
import { loadCatalog } from './catalogs';

const entries = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : entries(value, `${prefix}${key}.`),
  );

const textsOf = code => Object.fromEntries(entries(loadCatalog(code)));
const placeholders = text => [...new Set(text.match(/{{.*?}}/g))].sort();
const PLURAL = /_(zero|one|two|few|many|other)$/;
const english = textsOf('en');

describe.each(LANGUAGE_CODES)('%s', code => {
  const texts = textsOf(code);
  const rules = new Intl.PluralRules(code);

  test('has every key, in every plural form of the language', () => {
    const forms = rules.resolvedOptions().pluralCategories;
    const expected = Object.keys(english).flatMap(key =>
      forms.map(form => key.replace(PLURAL, `_${form}`)),
    );
    expect(Object.keys(texts).sort()).toEqual([...new Set(expected)].sort());
    expect(Object.values(texts)).not.toContain('');
  });

  test('keeps every placeholder', () => {
    const counts = Array.from({ length: 200 }, (_, count) =>
      rules.select(count),
    );
    // A form that stands for one number alone may spell that number out.
    const spelled = key =>
      counts.filter(form => key.endsWith(`_${form}`)).length === 1;
    const wrong = Object.keys(texts).filter(key => {
      const [own, source] = [
        texts[key],
        english[key.replace(PLURAL, '_other')],
      ].map(text =>
        placeholders(text).filter(
          name => name !== '{{count}}' || !spelled(key),
        ),
      );
      return own.join() !== source.join();
    });
    expect(wrong).toEqual([]);
  });
});

test.each(LANGUAGE_CODES.slice(1))('%s leaves no sentence in English', code => {
  const untranslated = Object.entries(textsOf(code)).filter(
    ([key, text]) =>
      text === english[key] && /([a-z]{2,} ){2}[a-z]{2}/i.test(text),
  );
  expect(untranslated).toEqual([]);
});

test('every key is used', () => {
  const source = ['../../src', '..']
    .map(dir => join(__dirname, dir))
    .flatMap(dir =>
      readdirSync(dir, { recursive: true }).map(file => join(dir, file)),
    )
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(file, 'utf8'))
    .join();
  // A key may be named whole, or built from a prefix and a value.
  const prefixes = source.match(/(?<=`)[\w.]+\.(?=\$\{)/g);
  const unused = Object.keys(english).filter(
    key =>
      !source.includes(`'${key.replace(PLURAL, '')}'`) &&
      !prefixes.some(prefix => key.startsWith(prefix)),
  );
  expect(unused).toEqual([]);
});
