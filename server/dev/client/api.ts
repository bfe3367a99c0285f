import { setTimeout } from 'node:timers/promises';
import { pathWith, type Endpoint, type FileContent } from '@set-defteri/domain/api';
import type * as z from 'zod';
import type { Mail } from '../../src/ports/mail-sender';

const MAIL_PATIENCE_MS = 45_000;

export interface Input<E extends Endpoint> {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: E['body'] extends z.ZodType ? z.input<E['body']> : Uint8Array;
}

export type Reply<E extends Endpoint> = E['reply'] extends z.ZodType
  ? z.output<E['reply']>
  : E['reply'] extends FileContent
    ? Buffer
    : unknown;

/** A dev server's API and its /dev/ pages, over HTTP. A refused call throws. */
export function apiAt(url: string, mailbox?: (address: string) => Promise<Mail[]>) {
  async function request(path: string, init?: RequestInit): Promise<unknown> {
    const reply = await fetch(url + path, init);
    if (!reply.ok) throw new Error(`${path} answered ${reply.status} ${await reply.text()}`);
    const isJson = reply.headers.get('content-type')?.includes('json');
    return isJson ? reply.json() : Buffer.from(await reply.arrayBuffer());
  }

  /** Oldest first. */
  const mailsTo = mailbox ?? ((address) => request(`/dev/mail/${encodeURIComponent(address)}`) as Promise<Mail[]>);

  return {
    mailsTo,

    call<E extends Endpoint>({ method, path }: E, { params, query, body }: Input<E> = {}, sessionToken = '') {
      const filled = pathWith(path, params);
      const content =
        body instanceof Uint8Array
          ? new Blob([new Uint8Array(body)], { type: 'application/octet-stream' })
          : new Blob([JSON.stringify(body)], { type: 'application/json' });
      const init = { method, headers: { authorization: `Bearer ${sessionToken}` }, body: body ? content : null };
      return request(`${filled}?${new URLSearchParams(query).toString()}`, init) as Promise<Reply<E>>;
    },

    /** Waits for a mail whose text has `pattern`, and answers with what matched in the newest such. */
    async readMail(address: string, pattern: RegExp, { skip = 0 } = {}): Promise<string> {
      for (const deadline = Date.now() + MAIL_PATIENCE_MS; Date.now() < deadline; await setTimeout(25)) {
        const mails = (await mailsTo(address)).slice(skip);
        const found = mails.map(({ text }) => pattern.exec(text)?.[0]).findLast(Boolean);
        if (found) return found;
      }
      throw new Error(`No mail to ${address} has ${pattern.source}`);
    },

    async grantCredits(email: string, credits: number): Promise<void> {
      await request('/dev/credits', { method: 'POST', body: new URLSearchParams({ email, credits: String(credits) }) });
    },
  };
}

export type Api = ReturnType<typeof apiAt>;
