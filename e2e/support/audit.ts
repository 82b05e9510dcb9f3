import axe from 'axe-core';
import { DESKTOP, PHONE } from './fixtures';

export const SMALL_PHONE = { width: 320, height: PHONE.height };

/** Runs in the page. Gives the texts that reach past the window or are cut off by a box around them. */
function clippedTexts() {
  const clipped = [];
  const walker = document.createTreeWalker(
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body,
    NodeFilter.SHOW_TEXT,
  );
  while (walker.nextNode()) {
    const node = walker.currentNode;
    // Icons are glyphs from a private range, and a PDF's own words lie where the PDF puts them.
    if (!/[\p{L}\d]/u.test(node.data) || node.parentElement.closest('[role=document], noscript')) continue;
    // Word by word, since a space at the end of a line may hang over the edge.
    const words = [...node.data.matchAll(/\S+/g)].map(({ index, 0: word }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getBoundingClientRect();
    });
    if (words[0].width === 0) continue;
    const left = Math.min(...words.map((word) => word.left));
    const right = Math.max(...words.map((word) => word.right));
    const { bottom } = words.at(-1);
    let scrolls = false;
    for (let box = node.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      // A preview that ends in an ellipsis, or a row that scrolls sideways, is meant to.
      if (style.webkitLineClamp !== 'none' || /auto|scroll/.test(style.overflowX)) break;
      scrolls ||= /auto|scroll/.test(style.overflowY);
      const isControl = box.matches('button, [role=radio], [role=tab], [role=link]');
      if (style.overflowX === 'visible' && !isControl) continue;
      const edge = box.getBoundingClientRect();
      if (left < edge.left - 1 || right > edge.right + 1 || (!scrolls && bottom > edge.bottom + 2)) {
        clipped.push(node.data.slice(0, 40));
        break;
      }
    }
  }
  return clipped;
}

/** Runs in the page. The screen under a dialog has had its own turn. */
async function axeFindings(runOnly) {
  const context = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const { violations } = await window.axe.run(context, {
    runOnly,
    resultTypes: ['violations'],
    selectors: false,
  });
  return violations.map(
    ({ id, nodes }) => `${id} ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`,
  );
}

const drawn = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

/** Changes the language in place, as another tab would. */
export const speak = (page, locale) =>
  page.evaluate((locale) => {
    const session = JSON.parse(localStorage.session ?? '{"state":{},"version":0}');
    localStorage.session = JSON.stringify({ ...session, state: { ...session.state, locale } });
    dispatchEvent(new StorageEvent('storage', { key: 'session' }));
  }, locale);

async function resize(page, viewport, percent) {
  await page.evaluate((percent) => {
    document.documentElement.style.fontSize = `${percent}%`;
    dispatchEvent(new Event('resize'));
  }, percent);
  await page.setViewportSize(viewport);
}

/** What is wrong with the page as it stands: axe in light and dark, and clipping as it is and at 200% text. */
export async function audit(page) {
  const viewport = page.viewportSize();
  const findings = [];
  async function check(label, find, input?) {
    await drawn(page);
    findings.push(...(await page.evaluate(find, input)).slice(0, 4).map((finding) => `${label}: ${finding}`));
  }
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);

  await check('light', axeFindings);
  await check('clipped in English', clippedTexts);
  await page.emulateMedia({ colorScheme: 'dark' });
  await speak(page, 'da');
  await check('dark', axeFindings, ['color-contrast']);
  await check('clipped in Danish', clippedTexts);
  await resize(page, viewport.width === DESKTOP.width ? DESKTOP : PHONE, 200);
  await check('clipped in Danish at 200%', clippedTexts);
  await page.emulateMedia({ colorScheme: 'light' });
  await speak(page, 'en');
  await check('clipped in English at 200%', clippedTexts);
  await resize(page, viewport, 100);
  await drawn(page);
  return findings;
}
