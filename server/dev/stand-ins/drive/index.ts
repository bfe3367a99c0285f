import { RECEIPT_LIMITS } from '@set-defteri/domain/scans';
import type { FastifyInstance } from 'fastify';
import { createGoogleDrive, type DriveHost } from '../../../src/adapters/drive';
import { DRIVE_CALLBACK_PATH } from '../../../src/ports/drive';
import { redirectedFetch } from '../redirected-fetch';
import { serveApi } from './api';
import { openHoldings } from './holdings';
import { CLIENT, serveOAuth } from './oauth';
import { servePages } from './pages';

interface Places {
  /** Where it keeps its files. */
  folder: string;
  /** Set Defteri's own address. */
  publicUrl: string;
  /** Where `routes` are served. */
  url: string;
}

/** A stand-in for Google Drive, and the real adapter pointed at it. */
export function createLocalDrive({ folder, publicUrl, url }: Places) {
  const holdings = openHoldings(folder);
  const client = { ...CLIENT, redirectUri: publicUrl + DRIVE_CALLBACK_PATH };
  const host: DriveHost = {
    fetch: redirectedFetch(url),
    consentUrl: `${url}/consent`,
    foldersUrl: `${url}/folders`,
  };

  async function routes(http: FastifyInstance): Promise<void> {
    http.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: RECEIPT_LIMITS.bytes }, (_, bytes, done) =>
      done(null, bytes),
    );
    serveOAuth(http, holdings, client.redirectUri);
    servePages(http, holdings);
    serveApi(http, holdings);
  }

  return { drive: createGoogleDrive(client, host), routes, holdings, client, host };
}
