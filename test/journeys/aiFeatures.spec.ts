import { expect } from '@playwright/test';
import { BUILT_IN_CATEGORIES } from '../../libs/common/models/category';
import { anEvent } from '../support/records';
import {
  aiCalls,
  button,
  openHub,
  replyWith,
  reviewSheet,
  send,
  SENTENCE,
  submit,
} from './support/ai';
import { test } from './support/test';

const birthday = anEvent({
  title: 'Mum’s birthday',
  startAt: '1960-01-26T00:00',
  allDay: true,
  repeat: 'yearly',
  categoryId: BUILT_IN_CATEGORIES.birthdays.id,
  place: 'Her garden',
  notes: 'Likes green tea',
});
const summary = {
  title: birthday.title,
  date: '2027-01-26',
  category: 'Birthdays',
};

const requests = async page =>
  (await aiCalls(page)).map(({ request }) => request);
const filePaths = page =>
  page.evaluate(() => window.dev.services.files.paths());

async function editBirthday(app, page, aiConsent = true) {
  await app.open({ events: [birthday], settings: { aiConsent } });
  await app.openEvent(birthday.id);
  await button(page, 'Edit').click();
}

test('a sentence opens the editor prefilled, and only Save stores it', async ({
  app,
  page,
}) => {
  await app.open({ settings: { aiConsent: true } });
  await button(page, 'Add with AI').click();
  await submit(page, 'ai-sentence', SENTENCE);
  for (const shown of [
    SENTENCE,
    '7 Jan 2027, 12:00',
    '29 Rajab 1448',
    'UTC',
    'English',
    'To: the built-in AI service',
  ]) {
    await expect(reviewSheet(page)).toContainText(shown);
  }
  await send(page);
  await expect(page.getByTestId('editor-title')).toHaveValue("Sam's wedding");
  expect((await app.state()).events).toEqual([]);
  expect(await requests(page)).toEqual([
    {
      kind: 'draft',
      source: { text: SENTENCE },
      language: 'en',
      today: {
        gregorian: '2027-01-07T12:00',
        hijri: '1448-07-29',
        weekday: 'Thu',
        zone: 'UTC',
      },
    },
  ]);

  await page.getByTestId('editor-save').click();
  await expect.poll(app.state).toMatchObject({
    events: [
      {
        title: "Sam's wedding",
        startAt: '2027-06-14T16:00',
        allDay: false,
        categoryId: BUILT_IN_CATEGORIES.weddings.id,
      },
    ],
  });
});

test('a Hijri date is drafted as Hijri', async ({ app, page }) => {
  await openHub(app, page);
  await submit(page, 'ai-sentence', 'Family iftar on 1 Ramadan every year');
  await send(page);
  await page.getByTestId('editor-save').click();
  await expect.poll(app.state).toMatchObject({
    events: [
      {
        calendar: 'hijri',
        hijriDate: { y: 1448, m: 9, d: 1 },
        startAt: '2027-02-08T00:00',
        repeat: 'yearly',
      },
    ],
  });
});

test('a recording is timed, drafted from and deleted', async ({
  app,
  page,
}) => {
  await openHub(app, page);
  await button(page, 'Voice').click();
  await expect(page.getByRole('timer')).toHaveText('00:00');
  await app.advance(7000);
  await expect(page.getByRole('timer')).toHaveText('00:07');
  await button(page, 'Stop').click();
  await expect(reviewSheet(page)).toContainText(/Voice recording.*00:07/);
  expect(await filePaths(page)).toHaveLength(1);
  await send(page);
  await expect(page.getByTestId('editor-title')).toHaveValue('Dentist');
  await expect.poll(() => filePaths(page)).toEqual([]);
});

test('a photo is shown, drafted from and not kept', async ({ app, page }) => {
  await openHub(app, page);
  const buffer = await page.screenshot();
  await button(page, 'Photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (
    await chooser
  ).setFiles({ name: 'invitation.png', mimeType: 'image/png', buffer });
  const shown = await reviewSheet(page).locator('img').getAttribute('src');
  await send(page);
  await expect(page.getByTestId('editor-title')).toHaveValue('Garden party');
  const [{ source }] = await requests(page);
  expect(shown).toBe(`data:image/jpeg;base64,${source.photo.base64}`);
  expect(await filePaths(page)).toEqual([]);
});

test('the chat sends notes only when told, outlasts a restart, and can be cleared', async ({
  app,
  page,
}) => {
  const question = 'When is {{count}} $t(x) <b>it</b>?';
  await openHub(app, page, { events: [birthday] });
  await submit(page, 'ai-question', question);
  await send(page);
  await expect(page.getByRole('article')).toHaveText([
    question,
    /Mum’s birthday/,
  ]);

  await submit(page, 'ai-question', 'What does she like?');
  await page.getByRole('switch', { name: 'Include notes' }).click();
  await page.getByRole('button', { name: /^1 event/ }).click();
  const listed = page.getByRole('dialog', { name: '1 event' });
  await expect(listed).toContainText('Likes green tea');
  await listed.getByRole('button', { name: 'Close' }).click();
  await send(page);
  await expect(page.getByRole('article')).toHaveCount(4);
  expect(
    (await requests(page)).map(({ events, history }) => [
      events,
      history.length,
    ]),
  ).toEqual([
    [[summary], 0],
    [[{ ...summary, notes: 'Likes green tea' }], 2],
  ]);

  await app.restart();
  await page.getByTestId('tab-ai').click();
  await expect(page.getByRole('article')).toHaveCount(4);
  await button(page, 'Clear chat').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('on a small phone a new answer scrolls into sight', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openHub(app, page, { events: [birthday] });
  for (const count of [2, 4, 6]) {
    await submit(page, 'ai-question', 'What is next?');
    await send(page);
    await expect(page.getByRole('article').nth(count - 1)).toBeInViewport({
      ratio: 0.9,
    });
  }
});

test('among 10,000 events the chat is capped in sight, and gift ideas reach the chosen checklist', async ({
  app,
  page,
}) => {
  test.slow();
  const others = Array.from({ length: 9999 }, (_, index) =>
    anEvent({ title: `Lesson ${index}` }),
  );
  await openHub(app, page, { events: [birthday, ...others] });
  await submit(page, 'ai-question', 'What is next?');
  await expect(reviewSheet(page)).toContainText(/200 events.*out of 10,000/);
  await button(page, 'Cancel').click();

  await button(page, 'Gift ideas').click();
  const chooser = page.getByRole('dialog', { name: 'Choose an event' });
  await expect(
    chooser.getByRole('button', { name: /^Lesson/ }).first(),
  ).toBeVisible();
  expect(await chooser.getByRole('button').count()).toBeLessThan(60);
  await chooser.getByRole('textbox').fill('mum');
  await chooser.getByRole('button', { name: /^Mum/ }).click();
  await send(page);
  await page.getByRole('checkbox', { name: /a good book/ }).click();
  await button(page, 'Add to checklist').click();
  expect(await requests(page)).toEqual([
    { kind: 'gifts', event: summary, language: 'en' },
  ]);
  expect(
    await page.evaluate(() => window.dev.store.getState().events[0].checklist),
  ).toMatchObject([{ text: 'Stand-in idea: a good book', done: false }]);
});

test('Write with AI fills the reminder’s message', async ({ app, page }) => {
  await editBirthday(app, page);
  await button(page, 'Add reminder').click();
  await button(page, 'Write with AI').click();
  await send(page);
  await expect(page.getByRole('textbox', { name: /^Message/ })).toHaveValue(
    'Stand-in message: Mum’s birthday is near.',
  );
  expect(await requests(page)).toEqual([
    { kind: 'reminder', event: summary, language: 'en' },
  ]);
});

test('a generated background is stored, and stays when the next one fails', async ({
  app,
  page,
}) => {
  await editBirthday(app, page);
  await page.getByTestId('editor-background').click();
  await submit(page, 'ai-background', 'Roses');
  await send(page);
  await expect(button(page, 'Remove photo')).toBeVisible();

  await replyWith(page, 'refused');
  await submit(page, 'ai-background', 'Tulips');
  await send(page);
  await expect(reviewSheet(page)).toContainText(
    "Couldn't read that, try again",
  );
  await reviewSheet(page).getByRole('button', { name: 'Cancel' }).click();
  await page
    .getByRole('dialog', { name: 'Background' })
    .getByRole('button', { name: 'Close' })
    .click();
  await page.getByTestId('editor-save').click();
  await expect(page.getByTestId('editor-save')).toHaveCount(0);
  expect(await requests(page)).toEqual(
    ['Roses', 'Tulips'].map(prompt => ({ kind: 'background', prompt })),
  );

  await app.restart();
  const [{ backgroundUri }] = (await app.state()).events;
  expect(await filePaths(page)).toEqual([
    expect.stringContaining(`/images/${backgroundUri}`),
  ]);
});

test('without consent the editor offers no AI', async ({ app, page }) => {
  await editBirthday(app, page, false);
  for (const opener of [/^Add reminder/, /^Background/]) {
    await page.getByRole('button', { name: opener }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expect(page.getByText(/with AI/)).toHaveCount(0);
    await button(page, 'Close').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});
