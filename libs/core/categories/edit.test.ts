import { anId } from '../../../test/support/records';
import { DEFAULT_CATEGORIES } from '../../common/models/category';
import { createLocale } from '../../localization/locale';
import { applyEdits, nameProblem } from './edit';

const { categoryName } = createLocale({ language: 'ar' });
const [birthdays] = DEFAULT_CATEGORIES;
const named = name => ({ id: anId(), name, color: '#000', builtIn: false });

test('recolouring a built-in category does not store its translated name', () => {
  const edits = { name: `${categoryName(birthdays)} `, color: '#000' };
  expect(applyEdits(birthdays, edits, categoryName)).toEqual({
    ...birthdays,
    color: '#000',
  });
});

test('a new name is trimmed', () => {
  expect(applyEdits(birthdays, { name: ' Family ' }, categoryName).name).toBe(
    'Family',
  );
});

test.each([
  ['', 'required'],
  ['n'.repeat(30), null],
  ['n'.repeat(31), 'tooLong'],
  ['WORK', 'taken'],
  [categoryName(birthdays), 'taken'],
])('a new category named "%s" has the problem %s', (name, problem) => {
  expect(
    nameProblem(named(name), [birthdays, named('Work')], categoryName),
  ).toBe(problem);
});

test('namesakes that a merge brought can each keep their name', () => {
  const twins = [named('Work'), named('Work')];
  expect(nameProblem(twins[1], twins, categoryName)).toBeNull();
});
