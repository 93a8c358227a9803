import { expect, type Page } from '@playwright/test';
import { BUILT_IN_CATEGORIES } from '../../libs/common/models/category';
import { DAY } from '../../libs/core/calendar/days';
import { anEvent } from '../support/records';
import { test } from './support/test';

const { trips, exams } = BUILT_IN_CATEGORIES;

/** What a screen reader says for each item. */
const expectSpoken = (page: Page, testID: string) =>
  expect.poll(() =>
    page
      .getByTestId(testID)
      .getByRole('listitem')
      .evaluateAll(items => items.map(item => item.ariaLabel)),
  );

test('shows the totals, both charts, and progress towards achievements', async ({
  app,
  page,
}) => {
  await app.open({
    events: [
      anEvent({ categoryId: exams.id, createdAt: '2026-11-03T10:00:00Z' }),
      anEvent({ categoryId: trips.id }),
      anEvent({ categoryId: trips.id }),
      anEvent({ startAt: '2026-12-01T10:00' }),
    ],
  });
  await page.getByTestId('tab-stats').click();

  await expectSpoken(page, 'stats-totals').toEqual([
    'Events, 4',
    'Upcoming, 3',
    'Day streak, 1',
  ]);
  await expectSpoken(page, 'stats-categories').toEqual([
    'Trips, 2 events',
    'Exams, 1 event',
    'No category, 1 event',
  ]);
  await expectSpoken(page, 'stats-months').toEqual([
    'August 2026, 0 events',
    'September 2026, 0 events',
    'October 2026, 0 events',
    'November 2026, 1 event',
    'December 2026, 0 events',
    'January 2027, 3 events',
  ]);
  await expect(page.getByTestId('badge-firstEvent')).toHaveAccessibleName(
    'First event, Unlocked, 7 Jan 2027',
  );
  await expect(page.getByTestId('badge-tenEvents')).toHaveAccessibleName(
    '10 events, Locked, 4 of 10',
  );
  await expect(page.getByTestId('badge-fiveCategories')).toContainText(
    '2 of 5',
  );
});

test('the empty state leads to a first event, which is announced once', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByTestId('tab-stats').click();
  await expect(page.getByText('Nothing to count yet')).toBeVisible();
  await page
    .getByTestId('stats')
    .getByRole('button', { name: 'Add event' })
    .click();
  await page.getByTestId('editor-title').fill('Exam');
  await page.getByTestId('editor-save').click();
  await expect(page.getByTestId('toast')).toContainText(
    'Achievement unlocked: First event',
  );

  await app.restart();
  await app.settle();
  expect(await page.getByTestId('toast').count()).toBe(0);
});

test('resuming on seven days running unlocks the streak, which a gap does not undo', async ({
  app,
  page,
}) => {
  const badge = page.getByTestId('badge-weekStreak');
  await app.open();
  await page.getByTestId('tab-stats').click();
  for (let day = 1; day < 7; day++) {
    await expect(badge).toContainText(`${day} of 7`);
    await app.advance(DAY);
  }
  await expect(page.getByTestId('toast')).toContainText('7-day streak');

  await app.advance(2 * DAY);
  await expectSpoken(page, 'stats-totals').toContain('Day streak, 1');
  await expect(badge).toContainText('13 Jan 2027');
});

test('the charts mirror in Arabic', async ({ app, page }) => {
  const events = [trips, trips, exams].map(({ id }) =>
    anEvent({ categoryId: id }),
  );
  await app.open({ events, settings: { language: 'ar' } });
  await page.getByTestId('tab-stats').click();
  const bar = (chart: string, index: number) =>
    page
      .getByTestId(chart)
      .locator('rect')
      .nth(index)
      .evaluate(rect => rect.getBoundingClientRect().toJSON());

  const [long, short] = [
    await bar('stats-categories', 0),
    await bar('stats-categories', 1),
  ];
  expect(short.right).toBeCloseTo(long.right, 0);
  expect(short.width).toBeCloseTo(long.width / 2, 0);
  expect((await bar('stats-months', 5)).x).toBeLessThan(
    (await bar('stats-months', 0)).x,
  );
});

test('the largest total stays on one line on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open();
  await page.evaluate(() => window.dev.fillTo(10_000));
  await page.getByTestId('tab-stats').click();
  const heightOf = (figure: string) =>
    page
      .getByTestId('stats-totals')
      .getByText(figure, { exact: true })
      .evaluate(text => text.clientHeight);

  expect(await heightOf('10,000')).toBe(await heightOf('1'));
});
