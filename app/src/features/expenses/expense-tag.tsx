import type { Expense } from '@set-defteri/domain/books';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { defineStrings, useStrings } from '../../core/i18n';
import { useOpenProject } from '../../core/shell';
import { Tag } from '../../ui';

export const statusStrings = defineStrings({
  tr: {
    draft: 'Taslak',
    submitted: 'Onay bekliyor',
    approved: 'Onaylandı',
    rejected: 'Reddedildi',
    unsent: 'Gönderilecek',
  },
  en: { draft: 'Draft', submitted: 'Submitted', approved: 'Approved', rejected: 'Rejected', unsent: 'Not sent yet' },
});

const LOOKS = {
  draft: { icon: Pencil },
  submitted: { icon: Clock },
  approved: { icon: Check, tone: 'good' },
  rejected: { icon: X, tone: 'danger' },
  unsent: { icon: CloudUpload, tone: 'warning' },
} as const;

export function ExpenseTag({ expense }: { expense: Expense }) {
  const t = useStrings(statusStrings);
  const status = useOpenProject().pendingIds.has(expense.id) ? 'unsent' : expense.status;
  return <Tag label={t(status)} {...LOOKS[status]} />;
}
