import { Failure } from '@set-defteri/domain/api';
import type { Runtime } from '../../ports/runtime';
import { ApiError } from './api-error';

export interface Answer {
  status: number;
  body: string | Blob;
}

export const noAnswer = (): never => {
  throw new ApiError({ code: 'offline' });
};

/** The timeout covers the body too: a weak signal can stall after the headers. */
export async function fetchWithin(
  { fetch, after }: Runtime,
  timeoutMs: number,
  { url, ...init }: RequestInit & { url: string },
  wantsFile: boolean,
): Promise<Answer> {
  const timeout = new AbortController();
  const cancel = after(timeoutMs, () => timeout.abort());
  try {
    const response = await fetch(url, { ...init, signal: timeout.signal });
    return { status: response.status, body: await (wantsFile && response.ok ? response.blob() : response.text()) };
  } finally {
    cancel();
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function contentOf({ status, body }: Answer): unknown {
  if (typeof body !== 'string') return body;
  const json = parseJson(body);
  if (status >= 300) {
    // A proxy answers in its own words.
    const fallback = { code: status === 413 ? 'request_too_large' : 'server_error' };
    throw new ApiError(Failure.safeParse(json).data ?? fallback, status);
  }
  // What is not JSON is not from our server: a hotel's Wi-Fi page, say.
  return body && json === undefined ? noAnswer() : json;
}
