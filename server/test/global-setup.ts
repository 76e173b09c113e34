import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres-cluster';
import { makeSampleShop } from './sample-shop';

export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  const cluster = project.name === 'postgres' ? await startPostgres() : undefined;
  const sampleShop = await makeSampleShop(cluster?.url);
  project.provide('postgresUrl', cluster?.url);
  project.provide('sampleShop', sampleShop.environment);
  return async () => {
    await sampleShop.remove();
    cluster?.remove();
  };
}
