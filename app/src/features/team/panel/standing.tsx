import { isOwner } from '@set-defteri/domain/books';
import { kurus } from '@set-defteri/domain/money';
import type { Teammate } from '@set-defteri/domain/team';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPen from 'lucide-react-native/icons/user-pen';
import X from 'lucide-react-native/icons/x';
import { useStrings } from '../../../core/i18n';
import { Tag } from '../../../ui';
import { strings } from './strings';

const LOOKS = {
  owner: { icon: KeyRound, tone: 'accent' },
  active: { icon: Check, tone: 'good' },
  by_name: { icon: UserPen },
  invited: { icon: Mail, tone: 'warning' },
  declined: { icon: X, tone: 'danger' },
  removed: { icon: UserMinus },
} as const;

export function StandingTag({ teammate }: { teammate: Teammate }) {
  const t = useStrings(strings);
  const shown = isOwner(teammate) ? 'owner' : teammate.standing;
  return <Tag label={t(shown)} {...LOOKS[shown]} />;
}

/** Says in a word which way the money goes, since a minus sign is easily misread. */
export function useSettlement({ toSettle }: Teammate) {
  const t = useStrings(strings);
  const direction = toSettle > 0 ? 'toReturn' : 'owed';
  return { label: t(toSettle === 0 ? 'even' : direction), amount: kurus(Math.abs(toSettle)) };
}
