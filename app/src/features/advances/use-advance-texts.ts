import type { CashPosition } from '@set-defteri/domain/closings';
import { negate, type Kurus } from '@set-defteri/domain/money';
import { useFormat, useStrings } from '../../core/i18n';
import { useOpenProject } from '../../core/shell';
import { advanceStrings } from './strings';

export function useAdvanceTexts() {
  const t = useStrings(advanceStrings);
  const { money } = useFormat();
  const { books } = useOpenProject();
  return {
    nameOf: (membershipId: string | null) => books.memberships.get(membershipId ?? '')?.name ?? t('someone'),

    remainderText: (left: Kurus) => {
      if (left === 0) return t('usedUp');
      return left > 0 ? t('left', { amount: money(left) }) : t('overdrawn', { amount: money(negate(left)) });
    },

    /** Undefined for someone who holds nothing and is owed nothing. */
    cashText: ({ held, owed }: CashPosition) => {
      if (owed > 0) return t('isOwed', { amount: money(owed) });
      return held > 0 ? t('holds', { amount: money(held) }) : undefined;
    },
  };
}
