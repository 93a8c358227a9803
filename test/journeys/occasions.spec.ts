import { expect } from '@playwright/test';
import { test } from './support/test';

test('occasions are ticked and added once, and never show an anniversary number', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(page.getByText('No events yet')).toBeVisible();
  await page.getByRole('button', { name: 'Ready-made occasions' }).click();

  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(7);
  await expect(page.getByTestId('occasions-add')).toBeDisabled();
  await expect(page.getByTestId('occasion-ramadan')).toContainText(
    '8 February 2027 1 Ramadan 1448',
  );
  await page.getByTestId('occasion-ramadan').click();
  await page.getByTestId('occasion-newYear').click();
  await page.getByRole('button', { name: 'Add 2 events' }).click();

  const rows = page.getByTestId('event-row');
  await expect(rows).toContainText(['Ramadan', 'New Year’s Day']);
  await app.setClock(Date.parse('2031-12-01T12:00Z'));
  await expect(rows.filter({ hasText: 'Ramadan' })).toContainText('14d 12h');
  await expect(rows.filter({ hasText: /Turns|\d years?/ })).toHaveCount(0);

  await page.getByTestId('tab-settings').click();
  await page.getByRole('button', { name: 'Ready-made occasions' }).click();
  await expect(page.getByTestId('occasion-ramadan')).toContainText(
    'Already added',
  );
  await expect(page.getByRole('checkbox')).toHaveCount(5);
});
