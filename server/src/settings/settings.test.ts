import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '.';
import { certify } from '../../dev/stand-ins/certificates';
import { createProductionPorts } from '../production-ports';
import * as groups from './variables';

const REQUIRED = {
  PUBLIC_URL: 'https://set-defteri.test/',
  SECRET: 'x'.repeat(32),
  DATABASE_URL: 'postgres://database.test/set_defteri',
  S3_ENDPOINT: 'https://s3.test',
  S3_REGION: 'eu-central-1',
  S3_BUCKET: 'receipts',
  S3_ACCESS_KEY: 'key',
  S3_SECRET_KEY: 'secret',
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'posta@example.com',
};

function problemsOf(environment) {
  try {
    readSettings(environment);
    return [];
  } catch ({ message }) {
    return message.split('\n  ').slice(1);
  }
}

test('every missing setting is named at once, and an empty one counts as missing', () => {
  expect(problemsOf({ SECRET: ' ' })).toEqual(Object.keys(REQUIRED).map((name) => `${name} is missing`));
});

test('wrong values and half-given services are named without being quoted', () => {
  const wrong = {
    PUBLIC_URL: 'hunter2',
    SECRET: 'hunter2',
    PORT: '0',
    READER_MODEL_FOLDER: 'hunter2',
    SENTRY_DSN: 'https://hunter2.test',
  };
  expect(problemsOf({ ...REQUIRED, ...wrong, DRIVE_CLIENT_ID: 'id', APNS_KEY_FILE: 'hunter2' })).toEqual([
    'PUBLIC_URL must look like https://defter.example.com',
    'SECRET must be at least 32 characters long: openssl rand -base64 32',
    'PORT must be a whole number from 1 to 65535',
    'READER_MODEL_FOLDER must be the path of a folder',
    'SENTRY_DSN must look like https://KEY@HOST/PROJECT',
    'DRIVE_CLIENT_SECRET is missing',
    'APNS_KEY_FILE must be the path of a .p8 key',
    'APNS_KEY_ID is missing',
    'APPLE_TEAM_ID is missing',
  ]);
});

test('an optional service is off until its settings are given', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'set-defteri-keys-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  function saved(name, content) {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  }
  function servicesOn(environment) {
    const { ports, close } = createProductionPorts(
      readSettings({ ...REQUIRED, APPLE_TEAM_ID: 'TEAM', ...environment }),
    );
    onTestFinished(close);
    const services = { drive: ports.drive, ...ports.stores, ...ports.notifiers };
    return Object.keys(services).filter((name) => services[name]);
  }

  const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' });
  const account = saved('google.json', JSON.stringify({ project_id: 'p', client_email: 'a@b.test', private_key: key }));
  const everything = {
    DRIVE_CLIENT_ID: 'id',
    DRIVE_CLIENT_SECRET: 'secret',
    APP_STORE_APPLE_ID: '123',
    APP_STORE_ROOT_FILE: saved('root.cer', Buffer.from((await certify('Root', {})).certificate.rawData)),
    APP_STORE_KEY_FILE: saved('store.p8', key),
    APP_STORE_KEY_ID: 'KEY',
    APP_STORE_ISSUER_ID: 'issuer',
    PLAY_KEY_FILE: account,
    FCM_KEY_FILE: account,
    APNS_KEY_FILE: saved('key.p8', key),
    APNS_KEY_ID: 'KEY',
  };
  expect([servicesOn({}), servicesOn(everything)]).toEqual([[], ['drive', 'apple', 'google', 'apns', 'fcm']]);
});

test('the manual explains every setting', () => {
  const manual = readFileSync(new URL('../../../docs/operating.md', import.meta.url), 'utf8');
  const names = Object.values(groups).flatMap(({ shape }) => Object.keys(shape));
  expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
