import http from 'node:http';
import https from 'node:https';
import { Client, S3Error } from 'minio';
import type { FileStore } from '../ports/file-store';
import { impatient } from './impatient';

const SILENCE_MS = 10_000;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
}

export function createS3FileStore({ endpoint, bucket, ...access }: S3Settings): FileStore {
  const { hostname, port, protocol } = new URL(endpoint);
  const client = new Client({
    ...access,
    endPoint: hostname,
    port: Number(port),
    useSSL: protocol === 'https:',
    pathStyle: true,
    transport: impatient(protocol === 'https:' ? https : http, SILENCE_MS),
  });

  return {
    async put(key, bytes) {
      await client.putObject(bucket, key, Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
    },

    get: (key) =>
      client.getObject(bucket, key).catch((error: unknown) => {
        if (error instanceof S3Error && error.code === 'NoSuchKey') return null;
        throw error;
      }),

    async remove(keyPrefix) {
      const keys: string[] = [];
      for await (const { name } of client.listObjectsV2(bucket, keyPrefix, true)) keys.push(name);
      // A batch answers 200 and lists the keys that it could not remove.
      const failures = await client.removeObjects(bucket, keys);
      if (failures.length > 0) throw new Error(`${failures.length} of ${keys.length} files could not be removed`);
    },
  };
}
