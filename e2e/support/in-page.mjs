/** The checks that run inside the page, after axe. A script of its own, since it is evaluated there whole. */

/** The texts that reach past the window or are cut off by a box around them. */
function clippedTexts(top) {
  const clipped = [];
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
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

/** The screen under a dialog has had its own turn. */
const onTop = () => [...document.querySelectorAll('[role=dialog]')].at(-1);

const describe =
  (label) =>
  ({ id, nodes }) =>
    `${label}: ${id} ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`;

/** Every rule but contrast. */
async function axeFindings() {
  const options = {
    rules: { 'color-contrast': { enabled: false } },
    resultTypes: ['violations'],
    selectors: false,
  };
  return (await window.axe.run(onTop() ?? document, options)).violations.map(describe('axe'));
}

/** Colours come from tokens alone, so a text's classes and the grounds behind it decide its contrast. */
function lookOf(element) {
  const look = [element.className];
  for (let box = element; box; box = box.parentElement)
    look.push(...(box.className.match(/\b(bg|opacity)-\S+/g) ?? []));
  return look.join();
}

/** The looks that have passed, in each scheme. Contrast is axe's slowest rule, so each is proven once. */
const proven = { light: new Set(), dark: new Set() };

const unproven = (scheme) =>
  [...(onTop() ?? document.body).querySelectorAll(':not(svg, svg *)')].filter(
    (element) =>
      /[\p{L}\d]/u.test(element.value || element.firstChild?.data || '') &&
      !element.closest('[role=document], [aria-disabled=true]') &&
      element.checkVisibility({ visibilityProperty: true }) &&
      !proven[scheme].has(lookOf(element)),
  );

async function contrastFindings(scheme) {
  const include = unproven(scheme);
  if (include.length === 0) return [];
  const { violations, passes } = await window.axe.run(
    { include },
    { runOnly: ['color-contrast'], elementRef: true, selectors: false },
  );
  for (const { element } of passes[0]?.nodes ?? []) proven[scheme].add(lookOf(element));
  return violations.map(describe(scheme));
}

const drawn = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Changes the language in place, as another tab would. */
async function speak(locale) {
  const session = JSON.parse(localStorage.session ?? '{"state":{},"version":0}');
  localStorage.session = JSON.stringify({ ...session, state: { ...session.state, locale } });
  dispatchEvent(new StorageEvent('storage', { key: 'session' }));
  do await new Promise((resolve) => setTimeout(resolve));
  while (document.documentElement.lang !== locale);
}

function sizeText(percent) {
  document.documentElement.style.fontSize = `${percent}%`;
  return drawn();
}

/** One change at a time, ending as it began. */
async function clippings() {
  const findings = [];
  for (const [label, change] of [
    ['Danish', () => speak('da')],
    ['Danish at 200%', () => sizeText(200)],
    ['English at 200%', () => speak('en')],
    ['English', () => sizeText(100)],
  ]) {
    await change();
    const clipped = clippedTexts(onTop() ?? document.body);
    if (clipped.length > 0) findings.push(`clipped in ${label}: ${clipped.slice(0, 6).join(' | ')}`);
  }
  return findings;
}

window.checks = { axeFindings, contrastFindings, unproven, clippings, drawn, speak };
