import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { finishDriveConnection, startDriveConnection } from '@set-defteri/domain/drive';
import { lira } from '@set-defteri/domain/money';
import { uploadReceipt } from '@set-defteri/domain/receipts';
import sharp from 'sharp';
import { DRIVE_CALLBACK_PATH } from '../src/ports/drive';
import { startLoopbackDrive } from './loopback/drive';
import { startTestServer } from './test-server';

export async function newPhoto() {
  const raw = { width: 8, height: 8, channels: 3 };
  const photo = await sharp(randomBytes(192), { raw }).jpeg().toBuffer();
  return { photo, receipt: { hash: createHash('sha256').update(photo).digest('hex'), mediaType: 'image/jpeg' } };
}

export const uploads = ({ call, projectId }, expense, photo) =>
  call(uploadReceipt, { params: { projectId, expenseId: expense.id, hash: expense.receipt.hash }, body: photo });

export async function spendsWithReceipt(person, fields = {}) {
  const { photo, receipt } = await newPhoto();
  const expense = await person.spends(lira(1200), { receipt, ...fields });
  await uploads(person, expense, photo);
  return { ...expense, photo };
}

/** A test server whose real Drive adapter talks to the local Drive. */
export async function startServerWithDrive(ports = {}) {
  const google = await startLoopbackDrive();
  const server = await startTestServer({ drive: google.drive, ...ports });

  async function comesBackWith(query) {
    const { headers } = await server.call({ method: 'GET', path: DRIVE_CALLBACK_PATH }, { query });
    return { query, address: headers.location, handle: new URL(headers.location).searchParams.get('drive') };
  }

  async function consents(person, answers, from = 'browser') {
    const { body } = await person.call(startDriveConnection, { body: { from } });
    return comesBackWith(await google.answerConsent(body.url, answers));
  }

  const redeems = (person, { handle }) => person.call(finishDriveConnection, { body: { handle } });

  /** Answers with the Google account. */
  async function connects(person, account = `${randomUUID()}@example.com`) {
    await redeems(person, await consents(person, { account }));
    return account;
  }

  return { server, ...google, comesBackWith, consents, redeems, connects };
}
