import { closingFileName, downloadClosing, type ClosingFailure } from '@set-defteri/domain/closings';
import { loadBooks, openTo, requireMember } from '../../core/commands';
import type { Feature, Services } from '../../core/feature';
import { notFound, Refused, route } from '../../core/http';
import { closingPdf } from './closing-pdf';
import { contentsOf } from './contents';
import { printsIn } from './receipt-prints';

export function closings(services: Services): Feature {
  const { db, monitor } = services;

  async function requireClosing(userId: string, { projectId, closingId }: { projectId: string; closingId: string }) {
    const me = await requireMember(db, projectId, userId);
    const { membershipId } = await db
      .selectFrom('closings')
      .select('membershipId')
      .where((row) => row.and({ projectId, id: closingId }))
      .where(openTo(me, 'closings'))
      .executeTakeFirstOrThrow(notFound);

    // Read again with its rows, so that an undo cannot come between the two.
    const books = await loadBooks(db, projectId, { statementOf: membershipId, wholeCrew: true });
    const closing = books?.closings.get(closingId);
    if (!books || !closing) throw notFound();
    if (closing.undone) throw new Refused<ClosingFailure>(409, 'closing_undone');
    return { books, closing };
  }

  return {
    routes: [
      route(downloadClosing, async ({ user: { id, language }, params }) => {
        const { projectId } = params;
        const { books, closing } = await requireClosing(id, params);
        const contents = contentsOf(books, closing, language);
        const content = closingPdf(contents, printsIn(services, projectId));
        // Once the first bytes are out, a failure can only cut the download short.
        content.once('error', (error) => monitor.report(error, { kind: 'request_failed', projectId }));
        return { content, mediaType: 'application/pdf', name: closingFileName(closing, contents.person, language) };
      }),
    ],
  };
}
