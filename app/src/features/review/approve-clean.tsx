import { summaryOf } from '@set-defteri/domain/expenses';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useEffect, useMemo, useRef } from 'react';
import { useFormat, useStrings } from '../../core/i18n';
import { useOpenProject } from '../../core/shell';
import { Button, useFeedback } from '../../ui';
import { strings } from './strings';
import type { Queue } from './use-queue';

/** Approves all that has no flag, after one question. It draws nothing where everything has one. */
export function ApproveClean({ queue: { items, sitting }, disabled }: { queue: Queue; disabled: boolean }) {
  const t = useStrings(strings);
  const format = useFormat();
  const { confirm } = useFeedback();
  const { pendingIds } = useOpenProject();
  const clean = useMemo(
    () => items.flatMap(({ expense, flags }) => (flags.length > 0 || pendingIds.has(expense.id) ? [] : expense)),
    [items, pendingIds],
  );
  const latest = useRef(clean);
  useEffect(() => void (latest.current = clean), [clean]);

  async function approve() {
    const agreed = await confirm({
      title: t('cleanTitle', { count: clean.length }),
      message: t('cleanMessage', { amount: format.money(summaryOf(clean).spent) }),
      action: t('approveAll'),
    });
    if (!agreed) return;
    // While the question stood, one of them may have been edited, or its twin may have arrived.
    const stillClean = new Set(latest.current.map(({ revision }) => revision));
    sitting.approve(clean.filter(({ revision }) => stillClean.has(revision)));
    sitting.goTo({ id: undefined, index: 0 });
  }

  if (clean.length === 0) return null;
  const label = t('approveClean', { count: clean.length });
  return <Button icon={CheckCheck} label={label} disabled={disabled} onPress={approve} />;
}
