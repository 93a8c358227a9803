import { expect } from '@playwright/test';
import { anEvent } from '../support/records';
import { shown, startEvent, tap } from './support/screen';
import { test } from './support/test';

test('a fresh install leads through onboarding to an empty Home', async ({
  app,
  page,
}) => {
  await app.openFresh();
  await page.getByRole('radio', { name: 'Night' }).click();
  await page.getByRole('radio', { name: 'Hijri, 29 Rajab 1448' }).click();
  await tap(page, 'onboarding-next');
  await expect(page.getByText('needs your permission')).toBeVisible();
  await tap(page, 'onboarding-next');
  await expect(page.getByText('No events yet')).toBeVisible();

  await app.restart();
  await expect(page.getByText('No events yet')).toBeVisible();
  await app.settle();
  expect(await app.state()).toMatchObject({
    events: [],
    settings: { theme: 'night', defaultCalendar: 'hijri' },
    permissions: { notifications: 'granted' },
  });
  expect(app.outsideRequests()).toEqual([]);
});

test('a new event counts down in the list', async ({ app, page }) => {
  await app.open();
  await startEvent(page, { title: 'Exam', date: '2027-01-10', time: '14:00' });
  await tap(page, 'editor-save', 'back');
  await expect(shown(page, 'event-row')).toContainText('3d 2h 0m');
  await expect(shown(page, 'event-row')).toHaveAccessibleName(
    'Exam, in 3 days, 2 hours',
  );
  await expect(shown(page, 'next-up')).toContainText('Exam');
});

test('the countdown moves on the minute with nothing touched', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-01-07T12:00:00Z' });
  await page.goto('/');
  await tap(page, 'onboarding-next', 'onboarding-next');
  await startEvent(page, { title: 'Exam' });
  await tap(page, 'editor-save', 'back');
  await page.clock.pauseAt('2027-01-07T12:58:59Z');
  await expect(shown(page, 'event-row')).toContainText('0d 0h 2m');
  await page.clock.runFor(1000);
  await expect(shown(page, 'event-row')).toContainText('0d 0h 1m');
  await page.clock.fastForward('13:00');
  await expect(shown(page, 'event-row')).toContainText('12m ago');
});

test('a past event shows the time since', async ({ app, page }) => {
  await app.open();
  await startEvent(page, {
    title: 'Dentist',
    date: '2027-01-02',
    time: '09:00',
  });
  await tap(page, 'editor-save', 'back');
  await expect(shown(page, 'event-row')).toContainText('5d ago');
  await expect(shown(page, 'next-up')).toHaveCount(0);
});

test('a yearly Hijri event falls where Umm al-Qura puts it', async ({
  app,
  page,
}) => {
  await app.open();
  await startEvent(page, { title: 'Ramadan', repeat: 'yearly' });
  await tap(page, 'editor-hijri', 'editor-date', 'hijri-month');
  await page.getByRole('radio', { name: 'Ramadan' }).click();
  await shown(page, 'hijri-year').fill('١٤٤٠');
  await page
    .getByRole('radio', { name: '1 Ramadan 1440', exact: true })
    .click();
  await tap(page, 'picker-done', 'editor-save');
  await expect(shown(page, 'event-facts')).toContainText('8 February 2027');
  await expect(shown(page, 'event-facts')).toContainText('1 Ramadan 1448');
});

test('a monthly event on the 31st falls on February’s last day', async ({
  app,
  page,
}) => {
  await app.open({ now: Date.parse('2027-02-02T12:00Z') });
  await startEvent(page, {
    title: 'Rent',
    date: '2027-01-31',
    repeat: 'monthly',
  });
  await tap(page, 'editor-save');
  await expect(shown(page, 'event-facts')).toContainText('28 February 2027');
});

test('an all-day event reads Today and stays first until its day ends', async ({
  app,
  page,
}) => {
  const birthday = anEvent({
    title: 'Mum',
    startAt: '1997-01-07T00:00',
    allDay: true,
    repeat: 'yearly',
  });
  await app.open({ events: [anEvent(), birthday] });
  await expect(shown(page, 'event-row')).toHaveText([
    /Mum.*Turns 30.*Today/,
    /Exam/,
  ]);
  await tap(page, 'next-up');
  await expect(shown(page, 'detail')).toHaveText(
    /Today.*Next: .*7 January 2028/,
  );
  await tap(page, 'back');
  await app.setZone('Pacific/Auckland');
  await expect(shown(page, 'event-row')).toHaveText([
    /Exam.*2d 13h 0m/,
    /Mum.*Turns 31/,
  ]);
});
