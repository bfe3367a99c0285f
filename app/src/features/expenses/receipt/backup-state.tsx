import type { Expense } from '@set-defteri/domain/books';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { defineStrings, useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { Icon, Stack, Tag } from '../../../ui';

const strings = defineStrings({
  tr: { backedUp: 'Drive’a yedeklendi', notBackedUp: 'Drive’a yedeklenmedi' },
  en: { backedUp: 'Backed up to Drive', notBackedUp: 'Not backed up' },
});

/** The server has the receipt, and the Drive that should have a copy does not. */
const useLacksBackup = ({ receiptState }: Expense) => useOpenProject().project.driveBackup && receiptState === 'stored';

export function BackupTag({ expense }: { expense: Expense }) {
  const t = useStrings(strings);
  if (useLacksBackup(expense)) return <Tag icon={CloudAlert} label={t('notBackedUp')} />;
  return expense.receiptState === 'backed_up' && <Tag icon={CloudCheck} label={t('backedUp')} />;
}

/** For a row, which has room only for bad news. */
export function BackupMark({ expense }: { expense: Expense }) {
  const t = useStrings(strings);
  if (!useLacksBackup(expense)) return null;
  return (
    <Stack accessible role="img" aria-label={t('notBackedUp')}>
      <Icon icon={CloudAlert} size={16} tone="muted" />
    </Stack>
  );
}
