import { expect } from '@playwright/test';

/** Screens under the one in front stay mounted, so only what shows counts. */
export const shown = (page, testID) =>
  page.getByTestId(testID).filter({ visible: true });

export async function tap(page, ...testIDs) {
  for (const testID of testIDs) {
    await shown(page, testID).click();
  }
}

/** Opens a date or time row, and picks a value. */
export async function pick(page, row, value) {
  await tap(page, row);
  await shown(page, value.includes(':') ? 'time-picker' : 'date-picker').fill(
    value,
  );
  await tap(page, 'picker-done');
  await expect(page.getByTestId('picker-done')).toHaveCount(0);
}

/** Opens the editor from Home and fills it in, without saving. */
export async function startEvent(page, { title, date, time, repeat }) {
  await tap(page, 'event-add');
  await shown(page, 'editor-title').fill(title);
  if (date) {
    await pick(page, 'editor-date', date);
  }
  if (time) {
    await pick(page, 'editor-time', time);
  }
  if (repeat) {
    await tap(page, 'editor-repeat', `repeat-${repeat}`);
  }
}
