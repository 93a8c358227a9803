import { expect } from '@playwright/test';
import { HOUR, MINUTE } from '../../libs/core/calendar/days';
import { anEvent, aReminder, NOW } from '../support/records';
import { test } from './support/test';

const train = () =>
  anEvent({
    title: 'Train <b>',
    startAt: '2027-01-07T14:00',
    reminders: [aReminder({ offsetValue: 90, message: 'Leave now' })],
  });

test('a snoozed reminder rings again after a restart, and opens its event', async ({
  app,
  page,
}) => {
  const notification = page.getByTestId('notification');
  await app.open({ events: [train()] });
  await app.advance(30 * MINUTE);
  await expect(notification).toContainText('Train <b>');

  await page.getByRole('button', { name: 'Snooze 10 min' }).click();
  await expect(notification).toBeHidden();
  await app.restart();
  expect(await app.scheduled()).toMatchObject([
    { fireAt: NOW + 40 * MINUTE, message: 'Leave now' },
  ]);

  await app.advance(10 * MINUTE);
  await page.getByRole('button', { name: 'Snooze 1 hour' }).click();
  await app.settle();
  await app.advance(HOUR - MINUTE);
  await expect(notification).toBeHidden();
  await app.advance(MINUTE);
  await notification.click();

  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeVisible();
  expect(await app.scheduled()).toEqual([]);
});

test('a reminder rings when the browser’s own clock jumps past it', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: NOW });
  await app.open({ events: [train()] });
  await page.evaluate(() => window.dev.services.system.reset());
  await page.clock.fastForward(31 * MINUTE);
  await expect(page.getByTestId('notification')).toContainText('Leave now');
});
