import {
  refreshSession,
  resetPassword,
  SESSION_TOKEN_MS,
  signIn,
  signOut,
  signUp,
  type Session as Grant,
  type User,
} from '@set-defteri/domain/accounts';
import type { Runtime } from '../../ports/runtime';
import type { Storage } from '../../ports/storage';
import type { Tabs } from '../../ports/tabs';
import type { TokenVault } from '../../ports/token-vault';
import { ApiError, createApi, failureCode, type Credentials, type Input } from '../api';
import { sessionCache, type Standing } from './cache';

const RENEW_AFTER_MS = SESSION_TOKEN_MS - 60_000;

type Body<Declared> = Input<Declared> extends { body: infer Fields } ? Omit<Fields, 'cookie'> : never;

interface SessionPorts {
  serverUrl: string;
  storage: Storage;
  tabs: Tabs;
  tokenVault: TokenVault | null;
}

const userOf = (standing: Standing) => (standing.is === 'signed_in' ? standing.user : null);

export type Session = ReturnType<typeof createSession>;

export function createSession(ports: SessionPorts, runtime: Runtime, onUser: (user: User | null) => void) {
  const { serverUrl, storage, tabs, tokenVault } = ports;
  const cache = sessionCache(storage, tabs, (standing) => onUser(userOf(standing)));
  const api = createApi(serverUrl, runtime, () => credentialsOf(userOf(cache.get())?.id));

  const cookie = tokenVault === null;

  /** A refresh token works once, so whatever uses or replaces it takes turns. */
  const withRefreshToken = <Result>(work: () => Promise<Result>) =>
    tabs.withLock('refresh-token', () => cache.reload().then(work));

  const heldToken = async () => ({ body: { cookie, refreshToken: (await tokenVault?.read()) ?? undefined } });

  async function accept({ user, sessionToken, refreshToken }: Grant): Promise<Standing> {
    if (refreshToken) await tokenVault?.write(refreshToken);
    return { is: 'signed_in', user, sessionToken, renewAt: runtime.now() + RENEW_AFTER_MS };
  }

  async function refreshed(): Promise<Standing> {
    try {
      return await accept(await api.call(refreshSession, await heldToken()));
    } catch (error) {
      if (failureCode(error) === 'refresh_refused') return { is: 'signed_out' };
      throw error;
    }
  }

  function credentialsOf(userId: string | undefined): Credentials {
    function own() {
      const standing = cache.get();
      if (standing.is === 'signed_in' && standing.user.id === userId) return standing;
      throw new ApiError({ code: 'session_expired' });
    }
    const token = () => own().sessionToken;
    const renew = (expired: string) =>
      withRefreshToken(async () => {
        if (token() !== expired) return token();
        const next = await refreshed();
        await cache.update(({ is }) => (is === 'signed_in' ? next : null));
        return token();
      });
    return { token, renew, isStale: () => runtime.now() >= own().renewAt };
  }

  /** Ends on the server a session that has ended here. If that fails, it is still owed at the next call. */
  const finishLeaving = () =>
    withRefreshToken(async () => {
      if (cache.get().is !== 'leaving') return;
      await api.call(signOut, await heldToken());
      await tokenVault?.clear();
      await cache.update(() => ({ is: 'signed_out' }));
    }).catch(() => {});

  async function begin(ask: () => Promise<Grant>) {
    // The last chance: its token is about to be replaced, and it would go on bringing its person's pushes here.
    await finishLeaving();
    return withRefreshToken(async () => {
      const grant = await ask();
      const next = await accept(grant);
      await cache.update(() => next);
      return grant.user;
    });
  }

  return {
    /** Calls as whoever is signed in. */
    api,
    /** Calls as this person or not at all. */
    apiOf: (userId: string) => createApi(serverUrl, runtime, () => credentialsOf(userId)),
    restore: cache.reload,
    close: cache.close,
    finishLeaving,

    signIn: (body: Body<typeof signIn>) => begin(() => api.call(signIn, { body: { ...body, cookie } })),
    signUp: (body: Body<typeof signUp>) => begin(() => api.call(signUp, { body: { ...body, cookie } })),
    resetPassword: (body: Body<typeof resetPassword>) =>
      begin(() => api.call(resetPassword, { body: { ...body, cookie } })),

    /** Takes a newer copy of the signed-in person from one of the server's replies. */
    updateUser: (user: User) =>
      cache.update((standing) =>
        standing.is === 'signed_in' && standing.user.id === user.id ? { ...standing, user } : null,
      ),

    /** As a session ends: whether its person asked for that. */
    isLeaving: () => cache.get().is === 'leaving',

    /** Works offline, and leaves unsent work on the device for the person's return. */
    signOut: async () => {
      await cache.update(() => ({ is: 'leaving' }));
      void finishLeaving();
    },
  };
}
