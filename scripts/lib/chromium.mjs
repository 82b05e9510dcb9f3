import fs from 'node:fs';
import path from 'node:path';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];
const ON_MACOS = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Chromium without its windows and menus, which cost more to open than most tests do to run. */
export const HEADLESS_SHELL = 'chromium-headless-shell';

const onPath = (names) =>
  process.env.PATH.split(path.delimiter).flatMap((folder) => names.map((name) => path.join(folder, name)));

/** `CHROMIUM_PATH`, or else a Chromium on the PATH: the whole browser if there is one, unless `light`. */
export function findChromium({ light = false } = {}) {
  const [whole, shell] = [[...onPath(BROWSERS), ON_MACOS], onPath([HEADLESS_SHELL])];
  const choices = light ? [...shell, ...whole] : [...whole, ...shell];
  return [process.env.CHROMIUM_PATH, ...choices].find((file) => file && fs.existsSync(file));
}

export const launchOptions = (choice) => ({
  executablePath: findChromium(choice),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
});
