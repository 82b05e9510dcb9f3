import { startCluster } from '../../../scripts/lib/postgres.mjs';

export default async function setup(project) {
  const cluster = await startCluster({ fsync: 'off' });
  project.provide('clusterUrl', cluster.url);
  return () => cluster.remove();
}
