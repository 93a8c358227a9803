import { expect } from '@playwright/test';
import { anEvent, aReminder } from '../support/records';
import { shown, startEvent, tap } from './support/screen';
import { test } from './support/test';

test('every field reaches Detail, and a tick is kept', async ({
  app,
  page,
}) => {
  await app.open();
  await startEvent(page, { title: 'Istanbul' });
  await tap(page, 'editor-category');
  await page.getByRole('radio', { name: 'Trips' }).click();
  await tap(page, 'editor-icon');
  await expect(page.getByRole('radio', { name: 'Plane' })).toBeChecked();
  await page.getByRole('radio', { name: 'Boat' }).click();
  await shown(page, 'editor-place').fill('Terminal 1');
  await shown(page, 'editor-notes').fill('Window seat');
  await tap(page, 'editor-add-item');
  await expect(shown(page, 'editor-item')).toBeFocused();
  await page.keyboard.type('Passport\n');
  await shown(page, 'editor-item').nth(1).fill('Check in');
  await tap(page, 'editor-add-item', 'editor-save');
  await expect(shown(page, 'detail')).toHaveText(
    /Istanbul.*Terminal 1.*Trips.*0 of 2.*Window seat/,
  );

  await page.getByRole('checkbox', { name: 'Passport' }).click();
  expect(await page.evaluate(() => window.dev.services.haptics.taps())).toBe(1);
  await app.restart();
  await tap(page, 'event-row');
  await expect(page.getByRole('checkbox', { name: 'Passport' })).toBeChecked();
  expect((await app.state()).events[0].icon).toBe('boat');
});

test('errors stand under their fields, and nothing typed is cut', async ({
  app,
  page,
}) => {
  await app.open();
  await tap(page, 'event-add', 'editor-save');
  await expect(page.getByRole('alert')).toHaveText('Give the event a title.');
  await shown(page, 'editor-title').fill('x'.repeat(81));
  await shown(page, 'editor-notes').fill('y'.repeat(5001));
  await tap(page, 'editor-save');
  await expect(page.getByRole('alert')).toHaveText([/80/, /5000/]);
  await expect(shown(page, 'editor-title')).toHaveValue('x'.repeat(81));
  expect((await app.state()).events).toEqual([]);
});

test('a date outside the range is refused by name', async ({ app, page }) => {
  await app.open();
  await startEvent(page, { title: 'Far off', date: '2151-01-01' });
  await tap(page, 'editor-save');
  await expect(page.getByRole('alert')).toHaveText(
    '1 January 2151 is outside the years 1900 to 2150.',
  );
});

test('leaving asks only when something changed, by whichever way', async ({
  app,
  page,
}) => {
  await app.open({ events: [anEvent({ reminders: [aReminder()] })] });
  await tap(page, 'event-row', 'event-edit', 'editor-cancel', 'event-edit');
  await shown(page, 'editor-title').fill('Resit');
  await tap(page, 'editor-cancel', 'dialog-cancel');
  await expect(shown(page, 'editor-title')).toHaveValue('Resit');

  await app.openEvent('no-such-event');
  await tap(page, 'dialog-confirm');
  await expect(shown(page, 'event-row')).toContainText('Exam');
});

test('a duplicate lives its own life', async ({ app, page }) => {
  await app.open({ events: [anEvent({ reminders: [aReminder()] })] });
  await tap(page, 'event-row', 'event-duplicate');
  await expect(page.getByText('This is the copy')).toBeVisible();
  expect(await app.scheduled()).toHaveLength(2);
  await tap(page, 'event-edit');
  await shown(page, 'editor-title').fill('Resit');
  await tap(page, 'editor-save', 'back');
  await shown(page, 'event-row').getByText('Exam').click();
  await tap(page, 'event-delete', 'dialog-confirm');
  await expect(shown(page, 'event-row')).toHaveText([/Resit/]);
  expect(await app.scheduled()).toHaveLength(1);
});

test('a yearly event has an age unless its year is unknown', async ({
  app,
  page,
}) => {
  await app.open();
  await startEvent(page, {
    title: 'Birthday',
    date: '1997-03-01',
    repeat: 'yearly',
  });
  await tap(page, 'editor-save');
  await expect(shown(page, 'detail')).toContainText('Turns 30');
  await tap(page, 'event-edit', 'editor-year-unknown', 'editor-save');
  await expect(shown(page, 'detail')).not.toContainText('Turns');
});
