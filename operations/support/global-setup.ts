import { startCluster } from "../../apps/server/test/postgres-cluster";

export default async function setup(project) {
  const cluster = await startCluster();
  project.provide("postgresUrl", cluster.url);
  return () => cluster.remove();
}
