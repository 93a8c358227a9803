import { expect } from '@playwright/test';
import { DAY } from '../../libs/core/calendar/days';
import { eventLink } from '../../libs/core/events/link';
import { anEvent, anId } from '../support/records';
import { test } from './support/test';

const exam = anEvent();
const trip = anEvent({ title: 'Trip', startAt: '2027-01-19T08:00' });
const events = [trip, exam];

const panelWidget = (page, size) =>
  page
    .getByRole('region', { name: 'Widgets' })
    .getByTestId(`widget-${size}-light`);

test.describe('with the side panel', () => {
  test.use({ viewport: { width: 1400, height: 940 } });

  test('a tap on a widget opens that event', async ({ app, page }) => {
    await app.open({ events });
    await panelWidget(page, 'medium')
      .getByRole('button', { name: /^Trip, 12 days/ })
      .click();
    await expect(page.getByTestId('detail')).toContainText('Trip');

    await panelWidget(page, 'small').getByRole('button').click();
    await expect(page.getByTestId('detail')).toContainText('Exam');
  });

  test('the widgets follow an edit, the clock and deleting all data', async ({
    app,
    page,
  }) => {
    const small = panelWidget(page, 'small');
    await app.open({ events });
    await app.openEvent(exam.id);
    await page.getByTestId('event-edit').click();
    await page.getByTestId('editor-title').fill('Physics <b> & "a"');
    await page.getByTestId('editor-save').click();
    await expect(small.getByRole('button')).toHaveAccessibleName(
      /^Physics <b> & "a", 3 days/,
    );

    await app.advance(3 * DAY);
    await expect(small).toContainText('Today');
    await app.advance(DAY);
    await expect(small.getByRole('button')).toHaveAccessibleName(
      /^Trip, 8 days/,
    );

    await page.getByTestId('back').click();
    await page.getByTestId('tab-settings').click();
    await page.getByTestId('delete-all').click();
    await page.getByTestId('dialog-confirm').click();
    await expect(small).toContainText('No upcoming events.');
    await expect(panelWidget(page, 'medium')).toContainText(
      'No upcoming events.',
    );
  });
});

test('a widget’s link opens Detail from a cold start, above Home', async ({
  app,
  page,
}) => {
  await app.open({ events });
  await app.restart(eventLink(trip.id));
  await expect(page.getByTestId('detail')).toContainText('Trip');
  await page.getByTestId('back').click();
  await expect(page.getByTestId('search')).toBeVisible();
});

for (const [kind, id] of [
  ['deleted', anId()],
  ['malformed', '%E0/not-an-id'],
]) {
  test(`a link with a ${kind} id opens Home`, async ({ app, page }) => {
    await app.open({ events });
    await page.getByTestId('tab-settings').click();
    await page.getByTestId('settings-widgets').click();
    await app.openEvent(id);
    await expect(page.getByTestId('widget-guide')).toHaveCount(0);
    await expect(page.getByTestId('tab-home')).toHaveAttribute(
      'aria-selected',
      'true',
    );

    await app.restart(eventLink(id));
    await expect(page.getByTestId('search')).toBeVisible();
    await expect(page.getByTestId('detail')).toHaveCount(0);
  });
}

for (const [platform, ownStep, otherStep] of [
  ['android', 'drag a widget', 'Lock Screen'],
  ['ios', 'Lock Screen', 'drag a widget'],
]) {
  test(`the guide shows the user’s widgets and the steps for ${platform}`, async ({
    app,
    page,
  }) => {
    await app.open({ events, platform });
    await page.getByTestId('tab-settings').click();
    await page.getByTestId('settings-widgets').click();
    const guide = page.getByTestId('widget-guide');
    await expect(
      guide.getByRole('button', { name: /^Exam, 3 days/ }),
    ).toHaveCount(3);
    await expect(
      guide.getByRole('button', { name: /^Trip, 12 days/ }),
    ).toHaveCount(1);
    await expect(guide).toContainText(ownStep);
    await expect(guide).not.toContainText(otherStep);

    await guide.getByRole('button', { name: /^Trip/ }).click();
    await expect(page.getByTestId('detail')).toContainText('Trip');
  });
}
