import { listReports, orderReport, type Report, type ReportOrder, type Tally } from '@set-defteri/domain/reports';
import { useRef, useState } from 'react';
import { useStrings } from '../../core/i18n';
import { failureCode, useAccount, useEndpointMutation, useServices } from '../../core/services';
import { useNavigation, useOpenProject } from '../../core/shell';
import { useFeedback } from '../../ui';
import { strings } from './strings';

/** Orders a report, after asking about whatever could waste the credit. */
export function useOrder(wanted: Omit<ReportOrder, 'orderId'>) {
  const t = useStrings(strings);
  const { newId } = useServices();
  const { push } = useNavigation();
  const { confirm } = useFeedback();
  const unsent = useOpenProject().pendingIds.size;
  const credits = useAccount()?.credits ?? 0;
  const ordering = useEndpointMutation(orderReport, [listReports]);

  const content = JSON.stringify(wanted);
  const [latest, setLatest] = useState<{ content: string; report: Report } | null>(null);
  // An order whose reply was lost goes out again under the same id, and so is never paid for twice.
  const unanswered = useRef(new Map<string, string>());

  async function offerStore() {
    const question = { title: t('noCredits'), message: t('noCreditsMessage'), action: t('buyCredits') };
    if (await confirm(question)) push({ name: 'credits' });
  }

  const goesAhead = (title: string, message: string) => confirm({ title, message, action: t('generateAnyway') });

  async function place({ lines }: Tally) {
    if (credits < 1 && !unanswered.current.has(content)) return offerStore();
    if (lines === 0 && !(await goesAhead(t('emptyTitle'), t('emptyMessage')))) return;
    if (unsent > 0 && !(await goesAhead(t('unsent', { count: unsent }), t('unsentMessage')))) return;

    const orderId = unanswered.current.get(content) ?? newId();
    unanswered.current.set(content, orderId);
    try {
      setLatest({ content, report: await ordering.mutateAsync({ body: { orderId, ...wanted } }) });
      unanswered.current.delete(content);
    } catch (error) {
      if (failureCode(error) !== 'no_credits') throw error;
      await offerStore();
    }
  }

  return {
    place,
    /** The report just ordered, for as long as the scope and the format stay as they were. */
    placed: latest?.content === content ? latest.report : undefined,
    forget: () => setLatest(null),
  };
}
