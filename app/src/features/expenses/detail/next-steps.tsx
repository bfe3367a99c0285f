import type { Expense } from '@set-defteri/domain/books';
import { useEffect, useState } from 'react';
import { useStrings } from '../../../core/i18n';
import { ButtonBar, Stack, type ButtonProps } from '../../../ui';
import type { ExpenseActions } from '../use-expense-actions';
import { strings } from './strings';

const SECOND_TAP_MS = 400;

/** The step that moves the expense on for this person, after the one that sends it back. */
export function useNextSteps({ status }: Expense, actions: ExpenseActions): ButtonProps[] {
  const t = useStrings(strings);
  function firstOf(names: (keyof ExpenseActions)[], kind: ButtonProps['kind']): ButtonProps[] {
    const name = names.find((each) => actions[each]);
    const onPress = name && actions[name];
    if (!onPress) return [];
    const label = t(name === 'edit' && status === 'rejected' ? 'correct' : name);
    return [{ label, onPress, kind: name === 'reject' ? 'danger' : kind }];
  }
  return [
    ...firstOf(['reject', 'reopen', 'backToDraft'], 'secondary'),
    ...firstOf(['restore', 'approve', 'submit', 'edit'], 'primary'),
  ];
}

/** Deaf for a moment after it appears, or the second tap of a double tap on Save or Submit would approve. */
export function StepButtons({ steps }: { steps: ButtonProps[] }) {
  const [isFresh, setIsFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Stack testID="steps" style={{ pointerEvents: isFresh ? 'none' : 'auto' }}>
      <ButtonBar buttons={steps} />
    </Stack>
  );
}
