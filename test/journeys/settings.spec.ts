import { expect } from '@playwright/test';
import { anEvent, aReminder } from '../support/records';
import { shown, tap } from './support/screen';
import { test } from './support/test';

test('a language switch mirrors at once, keeps the search, and reaches notifications', async ({
  app,
  page,
}) => {
  await app.open({ events: [anEvent({ reminders: [aReminder()] })] });
  await shown(page, 'search').fill('exa');
  await tap(
    page,
    'tab-settings',
    'settings-language',
    'language-ar',
    'tab-home',
  );
  await expect(shown(page, 'search')).toHaveValue('exa');
  const countdown = await shown(page, 'event-row')
    .getByText('٣ي ٢س ٠د')
    .boundingBox();
  const title = await shown(page, 'event-row').getByText('Exam').boundingBox();
  expect(countdown.x).toBeLessThan(title.x);
  expect((await app.scheduled())[0].message).toContain('٥ دقائق');

  await tap(
    page,
    'tab-settings',
    'settings-digits',
    'digits-latin',
    'tab-home',
  );
  await expect(shown(page, 'event-row')).toContainText('3ي 2س 0د');
  expect((await app.scheduled())[0].message).toContain('5 دقائق');
});

test('the first launch proposes the phone’s language, and a change keeps the other choices', async ({
  app,
  page,
}) => {
  await app.openFresh({ languageTags: ['eu-ES', 'zh-TW'] });
  await expect(shown(page, 'settings-language')).toContainText('繁體中文');
  await page.getByRole('radio', { name: /1448/ }).click();
  await tap(page, 'settings-language', 'language-en');
  await expect(page.getByRole('radio', { name: /^Hijri/ })).toBeChecked();
});

test('appearance and accent colour the app, and are kept', async ({
  app,
  page,
}) => {
  await app.open({ events: [anEvent()] });
  await tap(page, 'tab-settings', 'settings-appearance');
  await page.getByRole('radio', { name: 'Night' }).click();
  await page.getByRole('radio', { name: 'Purple' }).click();
  await app.restart();
  await expect(shown(page, 'next-up')).toHaveCSS(
    'background-color',
    'rgb(155, 140, 255)',
  );
});

test('the Hijri correction moves dates and reminders, and rewrites no event', async ({
  app,
  page,
}) => {
  const ramadan = anEvent({
    calendar: 'hijri',
    hijriDate: { y: 1448, m: 9, d: 1 },
    reminders: [aReminder({ offsetValue: 0 })],
  });
  await app.open({ events: [ramadan] });
  await tap(page, 'tab-settings', 'settings-hijri-shift');
  await page
    .getByRole('radio', { name: '28 Rajab 1448, Months start 1 day later' })
    .click();
  await tap(page, 'tab-home');
  await expect(shown(page, 'today')).toContainText('28 Rajab 1448');
  await tap(page, 'event-row');
  await expect(shown(page, 'event-facts')).toHaveText(
    /9 February 2027.*1 Ramadan 1448/,
  );
  expect((await app.scheduled())[0].fireAt).toBe(
    Date.parse('2027-02-09T14:00Z'),
  );
  expect((await app.state()).events).toEqual([ramadan]);
});
