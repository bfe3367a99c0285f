import type { Intent } from '@set-defteri/domain/commands';
import type { SaveExpense } from '@set-defteri/domain/expenses';
import { editsIn, type ExpenseEdit, type HistoryEntry } from '@set-defteri/domain/history';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo';
import X from 'lucide-react-native/icons/x';

export const DEED_LOOKS = {
  added: { icon: Plus },
  drafted: { icon: Pencil },
  edited: { icon: Pencil },
  submitted: { icon: Send },
  restored: { icon: Undo },
  deleted: { icon: Trash },
  approved: { icon: Check, tone: 'good' },
  rejected: { icon: X, tone: 'danger' },
  reopened: { icon: LockOpen },
  requested: { icon: Plus },
  gave: { icon: Banknote },
  handedOver: { icon: ArrowRightLeft },
  sent: { icon: Send },
  received: { icon: Check, tone: 'good' },
  declined: { icon: X, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'danger' },
  closed: { icon: Lock },
  undone: { icon: Undo },
} as const;

type Deed = keyof typeof DEED_LOOKS;

const DEEDS: Partial<Record<Intent['type'], Deed>> = {
  'expense.delete': 'deleted',
  'expense.approve': 'approved',
  'expense.reject': 'rejected',
  'expense.reopen': 'reopened',
  'advance.request': 'requested',
  'advance.give': 'gave',
  'advance.handOver': 'handedOver',
  'advance.approve': 'approved',
  'advance.reject': 'rejected',
  'advance.send': 'sent',
  'advance.receive': 'received',
  'advance.decline': 'declined',
  'advance.cancel': 'cancelled',
  'advance.delete': 'deleted',
  'closing.close': 'closed',
  'closing.undo': 'undone',
};

/** One command adds, edits, submits and restores. The one before it tells which. */
function deedOfSave({ asDraft }: SaveExpense, before: Intent | undefined): Deed {
  if (before?.type === 'expense.delete') return 'restored';
  if (asDraft) return 'drafted';
  if (!before) return 'added';
  const wasHeldBack = before.type === 'expense.reject' || (before.type === 'expense.save' && before.asDraft);
  return wasHeldBack ? 'submitted' : 'edited';
}

export interface Step extends HistoryEntry {
  deed: Deed;
  edit: ExpenseEdit | undefined;
}

/** Newest first. */
export function stepsOf(history: HistoryEntry[]): Step[] {
  const edits = editsIn(history);
  let before: Intent | undefined;
  const steps = history.map((entry) => {
    const { intent, conflict } = entry;
    const deed = intent?.type === 'expense.save' ? deedOfSave(intent, before) : intent && DEEDS[intent.type];
    const isLostEdit = conflict && intent?.type === 'expense.save';
    if (intent && !conflict) before = intent;
    return { ...entry, deed: deed && !isLostEdit ? deed : 'edited', edit: edits.get(entry.id) };
  });
  return steps.reverse();
}
