import { AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';
import { DAY_MS } from '@set-defteri/domain/calendar';

/** An In-App Purchase key from App Store Connect. */
export interface AppleKey {
  /** The text of the `.p8` file. */
  key: string;
  keyId: string;
  issuerId: string;
}

const API_URL = 'https://api.storekit.apple.com';
const TIMEOUT_MS = 60_000;
const HISTORY_MS = 30 * DAY_MS;

type Request = AppStoreServerAPIClient['makeFetchRequest'];

function clientOf({ key, keyId, issuerId }: AppleKey, bundleId: string, send: typeof fetch): AppStoreServerAPIClient {
  // The library's own requests have no timeout. Of an answer it reads only what every fetch gives.
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(...[path, query, method, body, headers]: Parameters<Request>) {
      const init = { method, headers, body: body?.toString(), signal: AbortSignal.timeout(TIMEOUT_MS) };
      return send(`${API_URL}${path}?${query.toString()}`, init) as unknown as ReturnType<Request>;
    }
  }
  return new Client(key, keyId, issuerId, bundleId, Environment.PRODUCTION);
}

/** The signed notifications that Apple has sent in the last 30 days, whether or not they arrived. */
export async function* sentNotifications(key: AppleKey, bundleId: string, send: typeof fetch): AsyncGenerator<string> {
  const client = clientOf(key, bundleId, send);
  const period = { startDate: Date.now() - HISTORY_MS, endDate: Date.now() };
  let token: string | null = null;
  do {
    const page = await client.getNotificationHistory(token, period);
    yield* page.notificationHistory?.flatMap(({ signedPayload }) => signedPayload ?? []) ?? [];
    token = (page.hasMore && page.paginationToken) || null;
  } while (token);
}
