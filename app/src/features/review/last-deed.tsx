import { signed } from '@set-defteri/domain/books';
import { sumOf } from '@set-defteri/domain/money';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import { useFormat, useStrings } from '../../core/i18n';
import { useShortcuts } from '../../core/shell';
import { Button, Icon, Row, Stack, Text, useAction } from '../../ui';
import type { Deed } from './sitting';
import { strings } from './strings';

const LOOKS = {
  sending: { icon: CloudUpload, tone: 'muted' },
  approved: { icon: Check, tone: 'good' },
  rejected: { icon: X, tone: 'danger' },
} as const;

/** The last verdict, and Undo. A toast would lie over the next receipt, three hundred times. */
export function LastDeed({ deed: { status, expenses, isSent }, onUndo }: { deed: Deed; onUndo: () => Promise<void> }) {
  const t = useStrings(strings);
  const format = useFormat();
  const [undo, undoing] = useAction(onUndo);
  useShortcuts({ z: undo, Undo: undo });

  const standing = isSent ? status : 'sending';
  const amount = format.money(sumOf(expenses, (expense) => signed(expense, expense.amount)));
  const subject = expenses.length > 1 ? t('several', { count: expenses.length }) : expenses[0]?.merchant;
  return (
    <Row gap={8}>
      <Icon {...LOOKS[standing]} />
      <Stack role="status" aria-live="polite" testID="last-deed" grow>
        <Text variant="small" tone={LOOKS[standing].tone}>
          {t(standing)}
        </Text>
        <Text variant="caption" lines={1}>
          {[amount, subject].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Button kind="quiet" label={t('undo')} shortcut="Z" busy={undoing} onPress={undo} />
    </Row>
  );
}
