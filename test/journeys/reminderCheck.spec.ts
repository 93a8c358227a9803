import { expect } from '@playwright/test';
import { anEvent, aReminder } from '../support/records';
import { test } from './support/test';

async function openCheck(page) {
  await page.getByTestId('tab-settings').click();
  await page.getByRole('button', { name: 'Reminder check' }).click();
  return page.getByTestId('reminder-check');
}

async function setPhone({ app, page }, controls) {
  await page.evaluate(to => window.dev.services.reminders.set(to), controls);
  await app.resume();
}

test('it lists what is due, says how far reminders reach, and sends a test', async ({
  app,
  page,
}) => {
  const pill = anEvent({
    title: 'Pill',
    startAt: '2027-01-08T09:00',
    repeat: 'daily',
    reminders: [aReminder()],
  });
  await app.open({ events: [pill] });
  const check = await openCheck(page);

  const next = check.getByTestId('next-reminder');
  await expect(next).toHaveCount(5);
  await expect(next.first()).toHaveAccessibleName(
    'Pill, 5 minutes before, Fri 8 Jan, 08:55',
  );
  await expect(check).toContainText('scheduled up to 26 February 2027');

  await check.getByRole('button', { name: 'Send a test notification' }).click();
  await expect(page.getByTestId('notification')).toContainText(
    'This is how your reminders will arrive.',
  );
  expect(await app.scheduled()).toHaveLength(50);

  await next.first().click();
  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeVisible();
});

test('each fault leads to its setting, and clears on return', async ({
  app,
  page,
}) => {
  await app.open();
  await setPhone(
    { app, page },
    { permission: 'denied', exactAlarms: false, batteryRestricted: true },
  );
  const check = await openCheck(page);
  const sendTest = check.getByRole('button', { name: 'Send a test' });
  await expect(sendTest).toBeDisabled();

  for (const [id, setting] of [
    ['check-notifications', 'notifications'],
    ['check-exact-alarms', 'exactAlarms'],
    ['check-battery', 'battery'],
  ]) {
    await check.getByTestId(id).getByRole('button').click();
    expect(
      await page.evaluate(
        () => window.dev.services.reminders.state.get().openedSetting,
      ),
    ).toBe(setting);
  }

  await setPhone(
    { app, page },
    { permission: 'granted', exactAlarms: true, batteryRestricted: false },
  );
  await expect(
    check.getByRole('button', { name: 'Open settings' }),
  ).toHaveCount(0);
  await expect(sendTest).toBeEnabled();
});

test('on an iPhone it asks for the permission, and for nothing else', async ({
  app,
  page,
}) => {
  await app.open({ platform: 'ios' });
  await setPhone({ app, page }, { permission: 'unasked' });
  const check = await openCheck(page);
  await expect(check).toContainText('No reminders to come');
  await expect(check.getByTestId('check-battery')).toBeHidden();

  await check.getByRole('button', { name: 'Allow notifications' }).click();
  await expect(check.getByTestId('check-notifications')).toContainText(
    'Allowed',
  );
});

test('without exact alarms a reminder is still set, and Detail leads to the setting', async ({
  app,
  page,
}) => {
  const event = anEvent({ reminders: [aReminder()] });
  await app.open({ events: [event] });
  await setPhone({ app, page }, { exactAlarms: false });
  await app.openEvent(event.id);

  const banner = page.getByTestId('permission-banner');
  await expect(banner).toContainText('may ring late');
  await expect(
    banner.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  expect(await app.scheduled()).toHaveLength(1);
});
