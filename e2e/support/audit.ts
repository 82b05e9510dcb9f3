import AxeBuilder from '@axe-core/playwright';
import { DESKTOP, PHONE } from './fixtures';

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

const settle = (page) =>
  page.evaluate(() => new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 80)));

/** Changes the language in place, as another tab would. */
const speak = (page, locale) =>
  page.evaluate((locale) => {
    const session = JSON.parse(localStorage.session ?? '{"state":{},"version":0}');
    localStorage.session = JSON.stringify({ ...session, state: { ...session.state, locale } });
    dispatchEvent(new StorageEvent('storage', { key: 'session' }));
  }, locale);

async function axeFindings(page, label, rules?) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations.map(
    ({ id, nodes }) => `${label}: ${id} ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`,
  );
}

/** What is wrong with the page as it stands: axe in light and dark, and clipping when narrow or at 200% text. */
export async function audit(page, { wide = false } = {}) {
  await settle(page);
  const findings = await axeFindings(page, 'light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await settle(page);
  findings.push(...(await axeFindings(page, 'dark', ['color-contrast'])));
  await page.emulateMedia({ colorScheme: 'light' });

  for (const [width, text] of wide
    ? [[DESKTOP.width, 200]]
    : [
        [320, 100],
        [PHONE.width, 200],
      ]) {
    await page.setViewportSize({ width, height: PHONE.height });
    await page.evaluate((size) => (document.documentElement.style.fontSize = `${size}%`), text);
    for (const locale of ['da', 'en']) {
      await speak(page, locale);
      await settle(page);
      const clipped = await page.evaluate(clippedTexts);
      if (clipped.length > 0)
        findings.push(`clipped at ${width} px, ${text}%, ${locale}: ${clipped.slice(0, 6).join(' | ')}`);
    }
  }
  await page.evaluate(() => (document.documentElement.style.fontSize = ''));
  return findings;
}
