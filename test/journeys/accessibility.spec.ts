import { expect } from '@playwright/test';
import axe from 'axe-core';
import { anEvent } from '../support/records';
import { shown, tap } from './support/screen';
import { test } from './support/test';
import { tour } from './support/tour';

async function seriousFaults() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const theme of ['day', 'night']) {
  test(`axe finds no serious fault on any screen by ${theme}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.addInitScript(axe.source);
    const faults = [];
    const look = async name =>
      faults.push(
        ...(await page.evaluate(seriousFaults)).map(
          fault => `${name}: ${fault}`,
        ),
      );
    await tour({ app, page, settings: { theme }, look });
    expect(faults).toEqual([]);
  });
}

test('a sheet holds the focus, and gives it back', async ({ app, page }) => {
  await app.open({ events: [anEvent()] });
  await tap(page, 'filter');
  for (let presses = 0; presses < 20; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(
      page.locator('[aria-label]:focus:not([role=dialog] *)'),
    ).toHaveCount(0);
  }
  await page.keyboard.press('Escape');
  await expect(shown(page, 'filter')).toBeFocused();
});
