import { JWT } from 'google-auth-library';
import * as z from 'zod';

/** From a service account's key file. */
export interface ServiceAccount {
  project_id: string;
  client_email: string;
  private_key: string;
}

/** Google's clients fix some of their addresses, so every request goes through the `fetch` that an entry hands in. */
export const googleTransport = (fetchImplementation: typeof fetch) => ({ fetchImplementation, timeout: 60_000 });

/** Always with an explicit key: default credentials would go looking for one. */
export const serviceAccountClient = (account: ServiceAccount, scope: string, send: typeof fetch): JWT =>
  new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: [`https://www.googleapis.com/auth/${scope}`],
    transporterOptions: googleTransport(send),
  });

/** OAuth answers with one word, the older APIs with `errors`, and FCM with `details`. */
const Reason = z.union([
  z.string(),
  z.object({ errors: z.array(z.object({ reason: z.string() })) }).transform(({ errors }) => errors[0]?.reason),
  z
    .object({ details: z.array(z.object({ errorCode: z.string().optional() })) })
    .transform(({ details }) => details.find((detail) => detail.errorCode)?.errorCode),
]);

const Refused = z.object({
  response: z.object({
    status: z.number(),
    headers: z.instanceof(Headers),
    data: z.object({ error: Reason }).optional().catch(undefined),
  }),
});

/** What Google answered. Empty where the request got no answer. */
export function googleAnswer(error: unknown): { status?: number; reason?: string; headers?: Headers } {
  const response = Refused.safeParse(error).data?.response;
  return { status: response?.status, reason: response?.data?.error, headers: response?.headers };
}
