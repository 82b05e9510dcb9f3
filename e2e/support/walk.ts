const ROLES = ['button', 'link', 'radio', 'tab'];

function press(page, name) {
  const found = ROLES.map((role) => page.getByRole(role, { name, exact: typeof name === 'string' }));
  // A dialog comes last in the page, and hides the rest from the keyboard but not from these.
  const top = page.locator('body:not(:has([role=dialog])), [role=dialog]').last();
  return top
    .locator(found.reduce((all, one) => all.or(one)))
    .first()
    .click();
}

/** As a link would. A detour past no property first drops the screens behind, which would slow every check. */
export const follow = (page, address) =>
  page.evaluate(async (address) => {
    const property = location.pathname.split('/').slice(0, 3).join('/');
    function visit(path) {
      history.pushState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    }
    visit('/p/none/home');
    while (location.pathname !== '/properties') await new Promise((resolve) => setTimeout(resolve, 10));
    visit(property + address);
  }, address);

/** Follows the calls under way, to tell when a step has had its whole effect. */
function watch(page) {
  const calls = new Set();
  page.on('request', (call) => calls.add(call));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (call) => calls.delete(call));
  const spinners = page.locator('[role=progressbar]:visible');

  return async () => {
    do
      await page.evaluate(
        () => new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 80)),
      );
    while (calls.size > 0 || (await spinners.count()) > 0);
  };
}

/** Takes the steps, and gives what `look` finds after each, with the step's name. */
export async function walk(page, steps, look) {
  const settled = watch(page);
  const findings = [];
  await page.getByRole('heading', { level: 1 }).waitFor();
  for (const entry of steps) {
    const step = entry.pass ?? entry;
    if (typeof step === 'function') await step(page);
    else if (step[0] === '/') await follow(page, step);
    else await press(page, step);
    await settled();
    if (!entry.pass) findings.push(...(await look(page, step)).map((finding) => `${step}: ${finding}`));
  }
  return findings;
}
