import { join } from 'node:path';
import { expect } from '@playwright/test';
import { anEvent } from '../../support/records';
import { SENTENCE, submit } from './ai';
import { shown, tap } from './screen';

const longest = anEvent({
  title:
    'The day that we all finally moved into the little house by the sea, with the cat',
  startAt: '2019-01-07T10:00',
});

/** Visits every screen, sheet and dialog by test id alone, and calls `look(name)` on each. */
export async function tour({ app, page, settings, look }) {
  const layers = page.locator('[aria-modal]');
  async function visit(name, ...testIDs) {
    await tap(page, ...testIDs);
    await look(name);
  }
  async function dismiss() {
    const open = await layers.count();
    await page.keyboard.press('Escape');
    await expect(layers).toHaveCount(open - 1);
  }
  async function peek(name, ...testIDs) {
    await tap(page, ...testIDs);
    await expect(layers.last()).toBeInViewport();
    await look(name);
    await dismiss();
  }
  async function choose(testID, file) {
    const chooser = page.waitForEvent('filechooser');
    await tap(page, testID);
    await (await chooser).setFiles(join(__dirname, '../../fixtures', file));
  }

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ settings: { ...settings, onboarded: false } });
  await visit('onboarding');
  await visit('notification request', 'onboarding-next');
  await visit('empty Home', 'onboarding-next');
  await visit('empty Stats', 'tab-stats');

  await page.evaluate(
    async events => {
      window.dev.services.reminders.set({ permission: 'denied' });
      await window.dev.loadSamples();
      await window.dev.seed({ events });
    },
    [longest],
  );
  await visit('Stats');
  await visit('timeline', 'tab-home', 'view-timeline');
  await visit('wallet', 'view-wallet');
  await visit('list', 'view-list');
  await peek('filter', 'filter');
  await visit('on this day', 'on-this-day');
  await tap(page, 'back');
  await shown(page, 'search').fill('qqq');
  await visit('no results');
  await shown(page, 'search').fill('Istanbul');

  await visit('AI consent', 'tab-ai');
  await visit('AI hub', 'ai-consent-accept');
  await submit(page, 'ai-sentence', SENTENCE);
  await peek('AI review');
  await submit(page, 'ai-question', 'What is next?');
  await visit('chat review');
  await tap(page, 'ai-send');
  await expect(layers).toHaveCount(0);
  await visit('chat');
  await peek('gifts', 'ai-gifts');

  await visit('Detail', 'tab-home', 'next-up');
  await peek('share', 'event-share');
  await peek('delete', 'event-delete');
  await visit('editor', 'event-edit');
  for (const row of [
    'icon',
    'date',
    'time',
    'repeat',
    'category',
    'background',
  ]) {
    await peek(row, `editor-${row}`);
  }
  await peek('Hijri date', 'editor-hijri', 'editor-date');
  await peek('reminder', 'editor-all-day', 'reminder-add');
  await visit('discard', 'editor-cancel');

  await visit('Settings', 'dialog-confirm', 'back', 'tab-settings');
  await peek('Hijri correction', 'settings-hijri-shift');
  for (const row of ['language', 'occasions', 'reminder-check', 'widgets']) {
    await visit(row, `settings-${row}`);
    await tap(page, 'back');
  }
  await visit('categories', 'settings-categories');
  await peek('new category', 'category-add');
  await visit(
    'AI provider',
    'back',
    'settings-ai-provider',
    'ai-provider-gemini',
  );
  await peek('delete all', 'back', 'delete-all');
  await choose('backup-import', 'backup-v1.zip');
  await expect(shown(page, 'import-contents')).toBeVisible();
  await visit('backup contents');
  await tap(page, 'import-merge');
  await expect(shown(page, 'import-summary')).toBeVisible();
  await expect(layers).toHaveCount(1);
  await peek('import summary');
  await choose('calendar-import', 'calendarFiles/google.ics');
  await expect(shown(page, 'import-confirm')).toBeVisible();
  await visit('calendar import');

  await app.settle();
  await page.evaluate(async () => {
    const { storage, system } = window.dev.services;
    system.setRegion({
      languageTags: [window.dev.store.getState().settings.language ?? 'en'],
    });
    await window.dev.settle();
    await Promise.all((await storage.keys()).map(key => storage.set(key, '{')));
  });
  await page.reload();
  await expect(shown(page, 'recovery')).toBeVisible();
  await visit('recovery');
}
