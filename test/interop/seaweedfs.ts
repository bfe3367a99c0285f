import { afterAll, beforeAll } from 'vitest';
import { launchSeaweedFs } from './launch-seaweedfs';

/** A real S3 store with one empty bucket, until the file's last test. Answers with the adapter's settings. */
export async function startSeaweedFs() {
  const { settings, makeBucket, stop } = await launchSeaweedFs();
  beforeAll(makeBucket, 120_000);
  afterAll(stop);
  return settings;
}
