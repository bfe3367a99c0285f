import type { Notification } from '@set-defteri/domain/notifications';
import {
  correctedTime,
  sync as syncEndpoint,
  type CommandResult,
  type SyncReply,
  type SyncRequest,
} from '@set-defteri/domain/sync';
import type { Bookkeeper } from '../../core/commands';
import type { Database } from '../../core/database';
import type { Feature, Services } from '../../core/feature';
import { jsonArray, jsonObject, jsonOf, route } from '../../core/http';
import { doors } from './doors';
import { forgottenProjectIds } from './forgotten';
import { lastSyncRoute, noteSync } from './last-sync';
import { overviewOf, type AccountFacts } from './overview';
import { pagesSince } from './pages';

/** About 300 kB on the wire, which a weak signal carries well within a request's 15 seconds. */
const ROWS_PER_REPLY = 2000;

interface FromOthers extends AccountFacts {
  inboxOf: (db: Database, userId: string) => Promise<Notification[]>;
}

function withFieldProblems(results: CommandResult[], commands: SyncRequest['commands']): CommandResult[] {
  const invalid = new Map(commands.flatMap((command) => (command.intent ? [] : [[command.id, command.fields]])));
  return results.map((result) => (result.refusal ? { ...result, fields: invalid.get(result.id) } : result));
}

export function sync({ db, now, settings }: Services, books: Bookkeeper, others: FromOthers): Feature {
  const syncRoute = route(syncEndpoint, async ({ user, body }) => {
    const serverTime = now();
    const commands = body.commands.map((command) => ({
      ...command,
      madeAt: correctedTime(command.madeAt, body.deviceTime ?? serverTime, serverTime),
    }));
    const results = await books.run(user, commands);

    const { seats, inboxCursor, syncedAt, ...account } = await overviewOf(db, user, others);
    const projectIds = seats.map((seat) => seat.projectId).sort();
    const pages = await pagesSince(db, seats, body, settings.rowsPerReply ?? ROWS_PER_REPLY);
    const notifications = inboxCursor === body.inboxCursor ? null : await others.inboxOf(db, user.id);
    await noteSync(db, user.id, syncedAt, serverTime);
    await books.synced({ user, projectIds });

    return jsonObject<SyncReply>({
      serverTime: jsonOf(serverTime),
      results: jsonOf(withFieldProblems(results, body.commands)),
      projectIds: jsonOf(projectIds),
      forgottenProjectIds: jsonOf(await forgottenProjectIds(db, body.cursors, projectIds)),
      account: jsonOf({ user, ...account }),
      inbox: jsonOf(notifications && { cursor: inboxCursor, notifications }),
      pages: jsonArray(pages),
    });
  });

  return { routes: [syncRoute, lastSyncRoute(db), ...doors({ db, now }, books)] };
}
