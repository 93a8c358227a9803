import { execFileSync } from 'node:child_process';

const LAYER = 'import/no-restricted-paths';
const LIBRARY = '@typescript-eslint/no-restricted-imports';
const GLOBAL = 'no-restricted-globals';
const PROPERTY = 'no-restricted-properties';
const SYNTAX = 'no-restricted-syntax';
const LITERAL = 'i18next/no-literal-string';

const CORE = 'libs/core/new.ts';
const SCREEN = 'src/screens/New.tsx';

const using = from => `import { x } from '${from}'; export const y = x;`;
const value = code => `export const y = x => ${code};`;
const element = code => `export const Part = ({ X, t, on }) => ${code};`;

const REFUSED = [
  [CORE, using('../redux/store'), LAYER],
  ['libs/common/new.ts', using('../core/calendar/days'), LAYER],
  [SCREEN, using('../../libs/device/system'), LAYER],
  [SCREEN, using('../../libs/ai/clients'), LAYER],
  [SCREEN, using('../../test/support/records'), LAYER],
  ['index.js', using('./dev/services'), LAYER],
  ['dev/new.ts', using('../libs/device/system'), LAYER],
  [CORE, "export * from './calendar/days';", SYNTAX],
  [CORE, "export { DAY } from './calendar/days';", SYNTAX],
  [SCREEN, using('react-native-share'), LIBRARY],
  [SCREEN, using('@notifee/react-native'), LIBRARY],
  [SCREEN, using('fflate'), 'import/no-extraneous-dependencies'],
  ['libs/ai/new.ts', using('openai/resources'), LIBRARY],
  ['libs/ai/new.ts', using('@google/genai'), LIBRARY],
  [CORE, using('react'), LIBRARY],
  [CORE, using('node:fs'), 'import/no-nodejs-modules'],
  [CORE, value('fetch(x)'), GLOBAL],
  [CORE, value('Date.now()'), PROPERTY],
  [SCREEN, value('new Date()'), SYNTAX],
  [SCREEN, value('new Date(2027, 0, 7)'), SYNTAX],
  [SCREEN, value('x.getHours()'), PROPERTY],
  [SCREEN, value('x.toSorted()'), PROPERTY],
  [SCREEN, value('new Intl.ListFormat(x)'), PROPERTY],
  [SCREEN, value('structuredClone(x)'), GLOBAL],
  [SCREEN, value("x.OS === 'web'"), SYNTAX],
  [SCREEN, value("x({ title: 'Delete it?' })"), SYNTAX],
  [SCREEN, element('<X>Save</X>'), LITERAL],
  [SCREEN, element('<X aria-label="Save" />'), LITERAL],
  [SCREEN, element("<X title={on ? 'On' : t('off')} />"), LITERAL],
  [SCREEN, element('<X>{`${on} days`}</X>'), LITERAL],
  [SCREEN, element('<X>{on.map(() => <X>OK</X>)}</X>'), LITERAL],
  [SCREEN, element('<X end={<X label="Save" />} />'), SYNTAX],
  ['libs/core/calendar/days.ts', using('./zone'), 'import/no-cycle'],
];

const ALLOWED = [
  [SCREEN, using('../../libs/core/calendar/days')],
  [SCREEN, using('react-native-svg')],
  ['libs/device/new.ts', using('react-native-share')],
  ['src/widgets/new.ts', using('react-native-android-widget')],
  ['libs/ai/new.ts', "import type X from 'openai'; export type Y = X;"],
  ['libs/core/new.test.ts', using('../../dev/standIns/system')],
  [CORE, value('new Date(x).getUTCHours()')],
  [SCREEN, element("<X role='button' label={t('save')}>{on} · {t('a')}</X>")],
];

// One process for all cases, outside Jest, whose resolver is React Native's.
const LINT = `
  const eslint = new (require('eslint').ESLint)();
  const cases = JSON.parse(require('fs').readFileSync(0, 'utf8'));
  Promise.all(cases.map(([filePath, code]) => eslint.lintText(code, { filePath })))
    .then(all => all.map(([{ messages }]) => messages.map(m => m.ruleId)))
    .then(rules => console.log(JSON.stringify(rules)));`;

const broken = new Map();

beforeAll(() => {
  const cases = [...REFUSED, ...ALLOWED];
  const output = execFileSync(process.execPath, ['-e', LINT], {
    input: JSON.stringify(cases),
  });
  JSON.parse(output).forEach((rules, index) =>
    broken.set(cases[index][0] + cases[index][1], rules),
  );
});

test.each(REFUSED)('%s may not say %s', (file, code, rule) => {
  expect(broken.get(file + code)).toContain(rule);
});

test.each(ALLOWED)('%s may say %s', (file, code) => {
  expect(broken.get(file + code)).toEqual([]);
});
