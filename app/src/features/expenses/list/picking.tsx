import type { Expense } from '@set-defteri/domain/books';
import { summaryOf } from '@set-defteri/domain/expenses';
import { useCallback, useMemo, useState } from 'react';
import { useFormat, useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { Button, Checkbox, Columns, Money, Panes, Row, Text } from '../../../ui';
import { useExpenseActions } from '../use-expense-actions';
import { strings } from './strings';

export type Picking = ReturnType<typeof usePicking>;

const NONE = new Set<string>();

/** Which of the listed expenses are to be approved. A tick is on a revision, so it falls off a row that changes. */
export function usePicking(listed: readonly Expense[]) {
  const { pendingIds } = useOpenProject();
  const { actionsOn } = useExpenseActions();
  const [revisions, setRevisions] = useState<ReadonlySet<string> | null>(null);
  const ticked = revisions ?? NONE;
  const hasBegun = revisions !== null;
  const awaits = useCallback(({ id, status }: Expense) => status === 'submitted' && !pendingIds.has(id), [pendingIds]);
  const candidates = useMemo(() => (hasBegun ? listed.filter(awaits) : []), [hasBegun, listed, awaits]);
  const picked = useMemo(() => candidates.filter(({ revision }) => ticked.has(revision)), [candidates, ticked]);
  const canPick = (expense: Expense) => actionsOn(expense).approve !== undefined;
  const first = listed.find(awaits);
  const isOffered = first !== undefined && canPick(first);

  return {
    candidates,
    picked,
    canPick,
    isOffered,
    isOn: isOffered && hasBegun,
    hasAll: picked.length > 0 && picked.length === candidates.length,
    isPicked: ({ revision }: Expense) => ticked.has(revision),
    toggle: ({ revision }: Expense) => {
      const next = new Set(ticked);
      if (!next.delete(revision)) next.add(revision);
      setRevisions(next);
    },
    pickAll: (all: boolean) =>
      setRevisions(all ? new Set(listed.filter(awaits).map(({ revision }) => revision)) : NONE),
    stop: () => setRevisions(null),
  };
}

export function PickBox({ picking, expense }: { picking: Picking; expense: Expense }) {
  const t = useStrings(strings);
  const format = useFormat();
  const label = t('pick', { expense: `${expense.merchant} ${format.money(expense.amount)}`.trim() });
  return <Checkbox bare label={label} value={picking.isPicked(expense)} onChange={() => picking.toggle(expense)} />;
}

export function PickAllBox({ picking: { hasAll, pickAll }, bare }: { picking: Picking; bare?: boolean }) {
  const t = useStrings(strings);
  return <Checkbox bare={bare} label={t('pickAll')} value={hasAll} onChange={pickAll} />;
}

export function PickingFooter({ picking: { picked, stop } }: { picking: Picking }) {
  const t = useStrings(strings);
  const { approveAll } = useExpenseActions();
  return (
    <Panes gap={12} align="center">
      <Row gap={12}>
        <Text variant="strong">{t('picked', { count: picked.length })}</Text>
        <Money amount={summaryOf(picked).spent} />
      </Row>
      <Columns gap={8} shares={[1, 2]} align="center">
        <Button label={t('cancel')} onPress={stop} />
        <Button
          kind="primary"
          label={t('approve')}
          disabled={picked.length === 0}
          onPress={() => approveAll(picked).then(stop)}
        />
      </Columns>
    </Panes>
  );
}
