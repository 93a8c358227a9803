import { expect } from '@playwright/test';
import { anEvent, aReminder, NOW } from '../support/records';
import { pick, shown, startEvent, tap } from './support/screen';
import { test } from './support/test';

const MINUTE = 60_000;
const fireTimes = async app =>
  (await app.scheduled()).map(({ fireAt }) => new Date(fireAt).toISOString());

test('a reminder rings, leads to Detail, and all of it survives a restart', async ({
  app,
  page,
}) => {
  const title = '{{count}} $t(x) <b> & "a"';
  await app.openFresh();
  await tap(page, 'onboarding-next', 'onboarding-next');
  await startEvent(page, { title, time: '12:10' });
  await tap(page, 'reminder-add');
  await shown(page, 'reminder-amount').fill('5');
  await shown(page, 'reminder-unit').selectOption('minutes');
  await shown(page, 'reminder-message').pressSequentially('Leave now');
  await expect(
    page.getByText(/Rings on .*7 January 2027 at 12:05/),
  ).toBeVisible();
  await tap(page, 'reminder-done', 'editor-save', 'back');
  expect(await app.scheduled()).toMatchObject([
    { fireAt: NOW + 5 * MINUTE, message: 'Leave now' },
  ]);

  await app.advance(4 * MINUTE);
  await expect(shown(page, 'notification')).toHaveCount(0);
  await app.advance(MINUTE);
  await expect(shown(page, 'notification')).toContainText(title);
  await shown(page, 'notification').getByText('Leave now').click();
  await expect(shown(page, 'detail')).toContainText('Leave now');

  await app.restart();
  await expect(shown(page, 'event-row')).toContainText(title);
  await expect(shown(page, 'event-row')).toContainText('0d 0h 5m');
});

test('without permission the sheet says so, and the reminder is still saved', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() =>
    window.dev.services.reminders.set({ permission: 'denied' }),
  );
  await app.resume();
  await startEvent(page, { title: 'Exam' });
  await tap(page, 'reminder-add');
  await expect(shown(page, 'permission-banner')).toContainText('Open settings');
  await tap(page, 'reminder-done', 'editor-save');
  await expect(shown(page, 'detail')).toContainText('5 minutes before');
  expect(await app.scheduled()).toEqual([]);
});

test('an all-day event is reminded of at a time of day', async ({
  app,
  page,
}) => {
  await app.open();
  await startEvent(page, { title: 'Trip', date: '2027-01-20' });
  await tap(page, 'editor-all-day', 'reminder-add');
  await page.getByRole('radio', { name: 'On the day' }).click();
  await expect(page.getByText(/20 January 2027 at 09:00/)).toBeVisible();
  await pick(page, 'reminder-time', '07:30');
  await tap(page, 'reminder-done', 'editor-save');
  await expect(shown(page, 'detail')).toBeVisible();
  expect(await fireTimes(app)).toEqual(['2027-01-20T07:30:00.000Z']);
});

test('the sheet refuses a bad amount, warns of a passed time, and asks before discarding', async ({
  app,
  page,
}) => {
  await app.open();
  await startEvent(page, { title: 'Exam' });
  await tap(page, 'reminder-add');
  await shown(page, 'reminder-amount').fill('1000');
  await tap(page, 'reminder-done');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a whole number from 0 to 999.',
  );
  await shown(page, 'reminder-amount').fill('٩٠');
  await expect(page.getByRole('alert')).toContainText('That time has passed');

  await page.keyboard.press('Escape');
  await tap(page, 'dialog-cancel');
  await expect(shown(page, 'reminder-amount')).toHaveValue('٩٠');
});

test('editing and deleting leave no stale notification', async ({
  app,
  page,
}) => {
  await app.open({ events: [anEvent({ reminders: [aReminder()] })] });
  await tap(page, 'event-row', 'event-edit');
  await pick(page, 'editor-date', '2027-01-11');
  await tap(page, 'editor-save');
  await expect(shown(page, 'event-facts')).toContainText('11 January');
  expect(await fireTimes(app)).toEqual(['2027-01-11T13:55:00.000Z']);

  await tap(page, 'event-delete', 'dialog-confirm');
  await expect(page.getByText('No events yet')).toBeVisible();
  expect(await fireTimes(app)).toEqual([]);
});
