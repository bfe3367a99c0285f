import { Readable } from 'node:stream';
import { drive } from '@googleapis/drive';
import type { OAuth2Client } from 'google-auth-library';
import { DriveTrouble, type DriveFile, type DriveSpace } from '../../ports/drive';
import { googleAnswer } from '../google';

const FOLDER = 'application/vnd.google-apps.folder';
const MULTIPART_LIMIT_BYTES = 5_000_000;
const RESUMABLE_URL = 'https://www.googleapis.com/upload/drive/v3/files?uploadType=resumable';

export function openSpace(auth: OAuth2Client): DriveSpace {
  const { files } = drive({ version: 'v3', auth });

  /** The client refreshes a token only by its date, and never resends an upload. */
  async function resendingOnce<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      return await request();
    } catch (error) {
      if (googleAnswer(error).status !== 401) throw error;
      await auth.refreshAccessToken();
      return request();
    }
  }

  const call = <Result>(request: () => Promise<Result>) =>
    resendingOnce(request).catch((error: unknown) => {
      // A wrong client secret is a 401 too, and must not disconnect everyone.
      const { reason } = googleAnswer(error);
      if (reason === 'invalid_grant' || reason === 'authError') throw new DriveTrouble('revoked');
      throw reason === 'storageQuotaExceeded' ? new DriveTrouble('full') : error;
    });

  async function create(request: () => Promise<unknown>) {
    await call(request).catch((error: unknown) => {
      const { status } = googleAnswer(error);
      if (status === 404) throw new DriveTrouble('folder_lost');
      if (status !== 409) throw error;
    });
  }

  async function send({ id, folderId, name, mediaType, bytes }: DriveFile) {
    const requestBody = { id, name, mimeType: mediaType, parents: [folderId] };
    if (bytes.length <= MULTIPART_LIMIT_BYTES)
      return files.create({ requestBody, media: { mimeType: mediaType, body: Readable.from([bytes]) }, fields: 'id' });

    const session = await auth.request({ method: 'POST', url: RESUMABLE_URL, data: requestBody });
    const url = session.headers.get('location') ?? undefined;
    return auth.request({ method: 'PUT', url, headers: { 'content-type': mediaType }, data: bytes });
  }

  return {
    newIds: async (count) => (await call(() => files.generateIds({ count }))).data.ids ?? [],

    async hasFolder(fileId) {
      try {
        return !(await call(() => files.get({ fileId, fields: 'trashed' }))).data.trashed;
      } catch (error) {
        if (googleAnswer(error).status === 404) return false;
        throw error;
      }
    },

    createFolder: (id, name) =>
      create(() => files.create({ requestBody: { id, name, mimeType: FOLDER }, fields: 'id' })),

    upload: (file) => create(() => send(file)),
  };
}
