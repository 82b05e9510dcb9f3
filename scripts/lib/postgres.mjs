import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { freePort } from './free-port.mjs';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder with PostgreSQL's server programs, if they are installed. */
export function findPostgres() {
  const debian = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  return [
    ...debian.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
    ...process.env.PATH.split(path.delimiter),
  ].find((folder) => ['initdb', 'postgres'].every((program) => fs.existsSync(path.join(folder, program))));
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a throwaway cluster on loopback. `settings` are postgresql.conf values. */
export async function startCluster(settings = {}) {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL 15 or newer is not installed.');
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'resident-postgres-'));
  const owner = clusterOwner();
  if (owner) fs.chownSync(folder, owner.uid, owner.gid);
  const exec = (program, ...args) =>
    execFileSync(path.join(bin, program), ['-D', folder, ...args], { cwd: folder, stdio: 'pipe', ...owner });

  const port = await freePort();
  exec('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const conf = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 200,
    ...settings,
  };
  const lines = Object.entries(conf).map(([name, value]) => `${name} = '${value}'\n`);
  fs.appendFileSync(path.join(folder, 'postgresql.conf'), lines.join(''));

  const start = () => void exec('pg_ctl', '-w', '-l', path.join(folder, 'log'), 'start');
  const halt = () => void exec('pg_ctl', '-w', '-m', 'fast', 'stop');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    bin,
    start,
    halt,
    remove() {
      if (fs.existsSync(path.join(folder, 'postmaster.pid'))) halt();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
