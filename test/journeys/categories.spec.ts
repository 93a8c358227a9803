import { expect, type Page } from '@playwright/test';
import { BUILT_IN_CATEGORIES } from '../../libs/common/models/category';
import { TILES } from '../../libs/styles/theme';
import { anEvent } from '../support/records';
import { test } from './support/test';

async function openCategories(page: Page) {
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-categories').click();
}

const row = (page: Page, hasText: string) =>
  page.getByTestId('category-row').filter({ hasText });

test('a category is added, renamed and recoloured', async ({ app, page }) => {
  const name = page.getByTestId('category-name');
  const save = page.getByTestId('category-save');
  await app.open();
  await openCategories(page);

  await page.getByTestId('category-add').click();
  await save.click();
  await expect(page.getByRole('alert')).toHaveText('Give the category a name.');
  await name.fill('trips');
  await expect(page.getByRole('alert')).toHaveText(
    'Another category has this name.',
  );
  await name.fill('Work');
  await save.click();

  await row(page, 'Work').click();
  await name.fill('Office');
  await page.getByRole('radio', { name: 'Gold' }).click();
  await save.click();
  await expect(row(page, 'Office')).toBeVisible();

  await app.restart();
  expect(
    (await app.state()).categories.filter(({ builtIn }) => !builtIn),
  ).toMatchObject([{ name: 'Office', color: TILES.gold }]);
});

test('a typed name is not lost without a question', async ({ app, page }) => {
  const name = page.getByTestId('category-name');
  const close = page.getByRole('button', { name: 'Close' });
  await app.open();
  await openCategories(page);
  await page.getByTestId('category-add').click();
  await name.fill('Work');

  await close.click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(name).toHaveValue('Work');

  await close.click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByTestId('category-add').click();
  await expect(name).toHaveValue('');
});

test('deleting a category keeps its events', async ({ app, page }) => {
  await app.open({
    events: [anEvent({ categoryId: BUILT_IN_CATEGORIES.exams.id })],
  });
  await openCategories(page);
  await expect(row(page, 'Exams')).toContainText('1 event');
  await row(page, 'Exams').click();
  await page.getByTestId('category-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(row(page, 'Exams')).toHaveCount(0);

  await app.restart();
  expect((await app.state()).events).toMatchObject([
    { title: 'Exam', categoryId: null },
  ]);
});

test('a built-in name follows the language, also once recoloured', async ({
  app,
  page,
}) => {
  await app.open({ settings: { language: 'ar' } });
  await openCategories(page);
  await page.getByTestId('category-row').first().click();
  await expect(page.getByTestId('category-name')).toHaveValue(/ميلاد/);
  await page.getByTestId('category-sheet').getByRole('radio').first().click();
  await page.getByTestId('category-save').click();
  expect((await app.state()).categories[0]).toMatchObject({
    name: 'Birthdays',
    color: TILES.red,
  });
});
