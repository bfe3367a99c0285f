import type { Expense, Receipt } from '@set-defteri/domain/books';
import { backupFileName } from '@set-defteri/domain/drive';
import { downloadReceipt } from '@set-defteri/domain/receipts';
import Download from 'lucide-react-native/icons/download';
import { useLanguage, useStrings } from '../../../core/i18n';
import { useApp, useOpenProject } from '../../../core/shell';
import { Button, Row, Text } from '../../../ui';
import { strings } from './strings';

/** Stands under a PDF's picture, which is only its first page. A hotel bill has its total on the last. */
export function WholePdf({ expense, receipt: { hash, mediaType } }: { expense: Expense; receipt: Receipt }) {
  const t = useStrings(strings);
  const { services, ports } = useApp();
  const { project, books } = useOpenProject();
  const spender = books.memberships.get(expense.membershipId)?.name ?? '';
  const name = backupFileName({ ...expense, spender, mediaType }, project.currency, useLanguage());
  const params = { projectId: project.id, expenseId: expense.id, hash };
  const save = () =>
    services.api.download(downloadReceipt, { params, query: { as: 'original' } }, (request) =>
      ports.transfers.save({ name, mediaType }, request),
    );

  return (
    <Row gap={8}>
      <Text variant="caption" grow>
        {t('firstPage')}
      </Text>
      <Button kind="quiet" icon={Download} label={t('downloadPdf')} onPress={save} />
    </Row>
  );
}
