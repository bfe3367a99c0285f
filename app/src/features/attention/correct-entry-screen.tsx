import { useState } from 'react';
import { useStrings, useWording } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useAttention } from '../../core/services';
import { useOpenProject } from '../../core/shell';
import { Banner } from '../../ui';
import { ExpenseFormScreen } from '../expenses/form';
import AttentionScreen from './attention-screen';
import { strings } from './strings';

export default function CorrectEntryScreen({ commandId }: Route<'correctEntry'>) {
  const t = useStrings(strings);
  const word = useWording();
  const { books } = useOpenProject();
  const entries = useAttention();
  // Saving takes the entry off the list a moment before this screen closes.
  const [entry] = useState(() => entries.find(({ command }) => command.id === commandId));
  if (entry?.command.intent.type !== 'expense.save') return <AttentionScreen />;

  const { expenseId, membershipId, fields } = entry.command.intent;
  return (
    <ExpenseFormScreen
      title={t('correctTitle')}
      expenseId={expenseId}
      baseRevision={books.expenses.get(expenseId)?.revision ?? null}
      membershipId={membershipId}
      start={fields}
      replaces={commandId}
    >
      <Banner tone="warning" message={word(entry.problem)} />
    </ExpenseFormScreen>
  );
}
