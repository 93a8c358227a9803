import { expect } from '@playwright/test';
import { anEvent } from '../support/records';
import { test } from './support/test';

// Wide enough for the side panel, which shows the phone's calendar.
test.use({ viewport: { width: 1280, height: 900 } });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const toggle = page =>
  page.getByRole('switch', { name: 'Add to phone calendar' });
const panel = page => page.getByRole('region', { name: 'Phone calendar' });
const entries = page => panel(page).getByRole('listitem');

test.beforeEach(async ({ app, page }) => {
  const ramadan = anEvent({
    title: 'Ramadan',
    startAt: '2026-02-18T00:00',
    allDay: true,
    calendar: 'hijri',
    hijriDate: { y: 1447, m: 9, d: 1 },
    repeat: 'yearly',
  });
  await app.open({ events: [ramadan] });
  await app.openEvent(ramadan.id);
  await button(page, 'Edit').click();
});

test('an entry is added, updated, duplicated and removed with its event', async ({
  page,
}) => {
  await expect(panel(page).getByLabel('Permission')).toHaveValue('unasked');
  await toggle(page).click();
  await expect(panel(page).getByLabel('Permission')).toHaveValue('granted');
  await page.getByTestId('editor-save').click();
  await expect(entries(page)).toHaveText([/Ramadan 2027-02-08, all day/]);

  await button(page, 'Edit').click();
  await page.getByTestId('editor-title').fill('First fast');
  await page.getByTestId('editor-save').click();
  await expect(entries(page)).toHaveText([/First fast/]);

  await button(page, 'Duplicate').click();
  await expect(entries(page)).toHaveCount(2);
  await button(page, 'Delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(entries(page)).toHaveCount(1);
});

test('removing the entry in the calendar turns the toggle off', async ({
  app,
  page,
}) => {
  await toggle(page).click();
  await page.getByTestId('editor-save').click();
  await button(page, 'Remove entry').click();
  await app.settle();

  await expect(page.getByTestId('calendar-banner')).toBeHidden();
  await button(page, 'Edit').click();
  await expect(toggle(page)).not.toBeChecked();
  await expect(entries(page)).toHaveCount(0);
});

test('a refusal leaves the toggle off and says why', async ({ page }) => {
  await panel(page).getByLabel('When asked').selectOption('denied');
  await toggle(page).click();
  await expect(
    page.getByText('isn’t allowed to use your calendar'),
  ).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();
});

test('a calendar failure does not block saving, and can be retried', async ({
  page,
}) => {
  await panel(page).getByLabel('Has a writable calendar').uncheck();
  await toggle(page).click();
  await page.getByTestId('editor-save').click();
  const banner = page.getByTestId('calendar-banner');
  await expect(banner).toContainText('couldn’t be updated');

  await page.evaluate(() =>
    window.dev.services.calendar.set({ writable: true }),
  );
  await button(banner, 'Try again').click();
  await expect(entries(page)).toHaveCount(1);
  await expect(banner).toBeHidden();
});
