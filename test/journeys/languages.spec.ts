import { expect } from '@playwright/test';
import { LANGUAGE_CODES } from '../../libs/common/models/settings';
import { test } from './support/test';
import { tour } from './support/tour';

/** Runs in the page. Texts that leave their box or the screen, and words broken over two lines. */
async function overflowingTexts() {
  await document.fonts.ready;
  const WORD = /[\p{L}\p{M}\xAD]+/gu;
  // At a soft hyphen, and anywhere in a script without spaces.
  const MAY_BREAK =
    /[\xAD\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}\p{sc=Thai}]/u;
  const range = document.createRange();
  const boxes = (node, from, to) => {
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  // An event's own line ends in an ellipsis on purpose.
  const mayBeCut = element =>
    element.closest(
      '[role=group], [data-testid^=widget-]:not([data-testid=widget-guide])',
    ) && getComputedStyle(element).whiteSpace === 'nowrap';

  function overflows(node) {
    const around = [
      document.body,
      node.parentElement,
      node.parentElement.parentElement,
    ].map(element => element.getBoundingClientRect());
    const outside = ({ left, right }) =>
      around.some(box => left < box.left - 1 || right > box.right + 1);
    const broken = ({ 0: word, index }) => {
      const tops = boxes(node, index, index + word.length).map(
        ({ top }) => top,
      );
      return !MAY_BREAK.test(word) && Math.max(...tops) - Math.min(...tops) > 8;
    };
    return (
      [...node.data.matchAll(/\S+/g)].some(({ 0: run, index }) =>
        boxes(node, index, index + run.length).some(outside),
      ) || [...node.data.matchAll(WORD)].some(broken)
    );
  }

  return [...document.querySelectorAll('main div:not([inert] *)')]
    .filter(element => element.checkVisibility() && !mayBeCut(element))
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE && overflows(node))
    .map(node => node.data);
}

test.use({ viewport: { width: 320, height: 640 } });

for (const language of LANGUAGE_CODES) {
  test(`nothing overflows at 320 wide in ${language}`, async ({
    app,
    page,
  }) => {
    test.slow();
    const faults = [];
    const look = async name =>
      faults.push(
        ...(await page.evaluate(overflowingTexts)).map(
          text => `${name}: ${text}`,
        ),
      );
    await tour({ app, page, settings: { language }, look });
    expect(faults).toEqual([]);
  });
}
