import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Makes an empty database in a cluster and gives its address. */
export async function createDatabase(clusterUrl) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}
