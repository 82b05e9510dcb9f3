import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { tempFolder } from './site';

/** Settings that load `watch-disk.mjs` into a server, and the means to read and steer it. */
export function watchDisk() {
  const folder = tempFolder();
  const note = (name) => path.join(folder, name);
  return {
    env: { WATCH_DISK: folder, NODE_OPTIONS: `--import ${new URL('watch-disk.mjs', import.meta.url)}` },
    syncsOf(files) {
      const inodes = files.map((file) => String(fs.statSync(file).ino));
      return fs
        .readFileSync(note('synced'), 'utf8')
        .split('\n')
        .filter((inode) => inodes.includes(inode)).length;
    },
    break: () => fs.writeFileSync(note('broken'), ''),
    leaveFree: (bytes) => fs.writeFileSync(note('free'), String(bytes)),
  };
}

/**
 * A disk that a test can fill. It is a real one, a small tmpfs, where this user may mount one. Elsewhere the
 * server is only told how much is free.
 */
export function smallDisk() {
  const folder = tempFolder();
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=256m', 'tmpfs', folder]).status !== 0)
    return watchDisk();
  onTestFinished(() => void execFileSync('umount', ['--lazy', folder]));
  return {
    env: { DATA_DIR: path.join(folder, 'data') },
    leaveFree(bytes) {
      const filler = path.join(folder, 'filler');
      fs.rmSync(filler, { force: true });
      const { bavail, bsize } = fs.statfsSync(folder);
      fs.writeFileSync(filler, Buffer.alloc(Math.max(0, bavail * bsize - bytes)));
    },
  };
}
