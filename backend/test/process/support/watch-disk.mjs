/** Loaded into a server with `--import`. Notes each real sync, and plays a failing disk when a file says so. */
import fs from 'node:fs';
import path from 'node:path';

const note = (name) => path.join(process.env.WATCH_DISK, name);
const { fsyncSync, statfsSync } = fs;

fs.fsyncSync = (descriptor) => {
  if (fs.existsSync(note('broken'))) throw Object.assign(new Error('I/O error'), { code: 'EIO' });
  fsyncSync(descriptor);
  fs.appendFileSync(note('synced'), `${fs.fstatSync(descriptor).ino}\n`);
};

fs.statfsSync = (folder) =>
  fs.existsSync(note('free'))
    ? { bsize: 1, bavail: Number(fs.readFileSync(note('free'), 'utf8')) }
    : statfsSync(folder);
