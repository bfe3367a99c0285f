import { drive } from '@googleapis/drive';
import { CodeChallengeMethod, OAuth2Client } from 'google-auth-library';
import type { Drive } from '../../ports/drive';
import { googleAnswer, googleTransport } from '../google';
import { openSpace } from './space';

/** Only the files that we create ourselves. */
const SCOPE = 'https://www.googleapis.com/auth/drive.file';

export interface DriveClient {
  clientId: string;
  clientSecret: string;
  redirectUri: string;
}

/** Where Drive is: how to reach its API, and the two pages that people open. */
export interface DriveHost {
  fetch: typeof fetch;
  consentUrl: string;
  foldersUrl: string;
}

export const GOOGLE_DRIVE: DriveHost = {
  fetch,
  consentUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  foldersUrl: 'https://drive.google.com/drive/folders',
};

export function createGoogleDrive(client: DriveClient, host: DriveHost): Drive {
  const newAuth = () =>
    new OAuth2Client({
      ...client,
      endpoints: { oauth2AuthBaseUrl: host.consentUrl },
      transporterOptions: googleTransport(host.fetch),
    });

  return {
    async startConsent(state) {
      const auth = newAuth();
      const { codeVerifier, codeChallenge } = await auth.generateCodeVerifierAsync();
      const url = auth.generateAuthUrl({
        scope: SCOPE,
        state,
        access_type: 'offline',
        // Without this, only an account's first consent yields a refresh token.
        prompt: 'consent',
        code_challenge: codeChallenge,
        code_challenge_method: CodeChallengeMethod.S256,
      });
      return { url, verifier: codeVerifier };
    },

    async finishConsent(code, codeVerifier) {
      const auth = newAuth();
      try {
        auth.setCredentials((await auth.getToken({ code, codeVerifier })).tokens);
      } catch (error) {
        if (googleAnswer(error).reason === 'invalid_grant') return 'expired';
        throw error;
      }
      const { refresh_token: refreshToken, scope } = auth.credentials;
      if (!refreshToken || !scope?.split(' ').includes(SCOPE)) return 'denied';
      const { data } = await drive({ version: 'v3', auth }).about.get({ fields: 'user(emailAddress)' });
      return { refreshToken, account: data.user?.emailAddress ?? '' };
    },

    async revoke(refreshToken) {
      try {
        await newAuth().revokeToken(refreshToken);
      } catch (error) {
        // 400 means that the token is dead already.
        if (googleAnswer(error).status !== 400) throw error;
      }
    },

    open(refreshToken) {
      const auth = newAuth();
      auth.setCredentials({ refresh_token: refreshToken });
      return openSpace(auth);
    },

    folderUrl: (id) => `${host.foldersUrl}/${id}`,
  };
}
