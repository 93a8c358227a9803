import { expect } from '@playwright/test';
import { BUILT_IN_CATEGORIES } from '../../libs/common/models/category';
import { anEvent } from '../support/records';
import { shown, tap } from './support/screen';
import { test } from './support/test';

const { exams, trips } = BUILT_IN_CATEGORIES;
const events = [
  anEvent({ title: 'Physics exam', categoryId: exams.id }),
  anEvent({
    title: 'Maths exam',
    categoryId: exams.id,
    startAt: '2027-02-12T09:00',
  }),
  anEvent({
    title: 'Physics trip',
    categoryId: trips.id,
    startAt: '2027-01-08T09:00',
    place: 'Genève',
  }),
];
const dentist = anEvent({ title: 'Dentist', startAt: '2027-01-02T09:00' });

test('a filter and a search narrow all three views together', async ({
  app,
  page,
}) => {
  await app.open({ events });
  await tap(page, 'filter');
  await page.getByRole('checkbox', { name: 'Exams' }).click();
  await tap(page, 'filter-done');
  await shown(page, 'search').fill('physics');
  await expect(shown(page, 'event-row')).toHaveText([/Physics exam/]);
  await expect(shown(page, 'next-up')).toContainText('Physics exam');
  await expect(shown(page, 'active-filter')).toContainText('Exams');
  await tap(page, 'view-wallet');
  await expect(shown(page, 'wallet-card')).toHaveText([/Physics exam/]);
  await tap(page, 'view-timeline');
  await expect(shown(page, 'event-row')).toHaveText([/Physics exam/]);

  await shown(page, 'search').fill('geneve');
  await expect(page.getByText('No matching events')).toBeVisible();
  await page.getByRole('button', { name: 'Clear search and filter' }).click();
  await expect(shown(page, 'event-row')).toHaveCount(3);
});

test('a link closes the sheet that was open', async ({ app, page }) => {
  await app.open({ events });
  await tap(page, 'filter');
  await app.openEvent(events[1].id);
  await expect(page.getByRole('heading', { name: 'Maths exam' })).toBeVisible();
  await expect(page.getByTestId('filter-done')).toHaveCount(0);
});

test('near spellings show only when nothing matches exactly', async ({
  app,
  page,
}) => {
  await app.open({ events });
  await shown(page, 'search').fill('matsh');
  await expect(page.getByText('No exact match')).toBeVisible();
  await expect(shown(page, 'event-row')).toHaveText([/Maths/]);
  await shown(page, 'search').fill('geneve');
  await expect(shown(page, 'event-row')).toHaveText([/trip/]);
  await expect(page.getByText('No exact match')).toBeHidden();
});

test('the period and the order change the list', async ({ app, page }) => {
  await app.open({ events: [...events, dentist] });
  await tap(page, 'filter', 'sort-title');
  await expect(shown(page, 'event-row')).toHaveText([
    /Dentist/,
    /Maths/,
    /Physics exam/,
    /trip/,
  ]);
  await tap(page, 'period-past', 'filter-done');
  await expect(shown(page, 'event-row')).toHaveText([/Dentist/]);
  await expect(shown(page, 'next-up')).toHaveCount(0);
});

test('the timeline opens at today, in the default calendar, and is remembered', async ({
  app,
  page,
}) => {
  const old = Array.from({ length: 40 }, (_, year) =>
    anEvent({ startAt: `${1980 + year}-05-05T10:00` }),
  );
  await app.open({
    events: [...events, ...old],
    settings: { defaultCalendar: 'hijri' },
  });
  await tap(page, 'view-timeline');
  await app.restart();
  await expect(shown(page, 'timeline-today')).toBeInViewport();
  await expect(
    page.getByRole('heading', { name: 'Ramadan 1448' }),
  ).toBeInViewport();
});

test('the wallet moves by drag and by button, and opens a card', async ({
  app,
  page,
}) => {
  await app.open({ events, settings: { homeView: 'wallet' } });
  await shown(page, 'wallet-card').first().hover();
  await page.mouse.down();
  const { x, y, width, height } = await shown(page, 'wallet-card')
    .first()
    .boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2 + 240, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText('3 of 3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next card' })).toBeDisabled();

  await page.getByRole('button', { name: 'Previous card' }).click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await page.getByRole('button', { name: /^Physics exam/ }).click();
  await expect(shown(page, 'detail')).toContainText('Physics exam');
});

test('anniversaries in both calendars lead to their events', async ({
  app,
  page,
}) => {
  await app.open({
    events: [
      anEvent({ title: 'Graduation', startAt: '2023-01-07T10:00' }),
      anEvent({
        title: 'Umrah',
        calendar: 'hijri',
        hijriDate: { y: 1440, m: 7, d: 29 },
      }),
    ],
  });
  await expect(shown(page, 'on-this-day')).toContainText(
    'Graduation, 4 years ago, and 1 more',
  );
  await tap(page, 'on-this-day');
  await shown(page, 'anniversary').getByText('8 years ago').click();
  await expect(shown(page, 'detail')).toContainText('Umrah');
});

test('a pinned event comes first, and Detail shows how much of the wait is over', async ({
  app,
  page,
}) => {
  await app.open({ events });
  await shown(page, 'event-row').getByText('Maths exam').click();
  await tap(page, 'event-pin', 'back');
  await expect(shown(page, 'event-row')).toHaveText([
    /Maths/,
    /trip/,
    /Physics exam/,
  ]);

  await shown(page, 'event-row').getByText('Physics exam').click();
  await app.advance(37 * 3_600_000);
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
});

test('with 10,000 events each view mounts only what is near the screen', async ({
  app,
  page,
}) => {
  await app.open({ events: [anEvent({ title: 'Xylophone recital' })] });
  await page.evaluate(() => window.dev.fillTo(10_000));
  for (const [view, item] of [
    ['timeline', 'event-row'],
    ['wallet', 'wallet-card'],
    ['list', 'event-row'],
  ]) {
    await tap(page, `view-${view}`);
    await expect(shown(page, item).first()).toBeVisible();
    expect(await page.getByTestId(item).count()).toBeLessThan(50);
  }
  await shown(page, 'search').fill('xylophone');
  await expect(shown(page, 'event-row')).toHaveText([/Xylophone recital/]);
});
