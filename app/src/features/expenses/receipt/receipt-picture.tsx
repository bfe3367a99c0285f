import type { Expense, Receipt } from '@set-defteri/domain/books';
import { downloadReceipt, RECEIPT_FILE_TYPES } from '@set-defteri/domain/receipts';
import { queryOptions, useQuery } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback } from 'react';
import { useStrings } from '../../../core/i18n';
import { useApp, useOpenProject, type App } from '../../../core/shell';
import { Stack, ZoomablePicture } from '../../../ui';
import { PictureFailure, PictureNotice } from './picture-notice';
import { strings } from './strings';
import { WholePdf } from './whole-pdf';

const isOnServer = ({ receipt, receiptState }: Expense, hash: string): boolean =>
  receipt?.hash === hash && (receiptState === 'stored' || receiptState === 'backed_up');

type Picture = { uri: string } | { missing: 'unsent' | 'awaited' };

function pictureQuery({ services, ports }: App, projectId: string, { hash, mediaType }: Receipt, expense?: Expense) {
  const expenseId = expense && isOnServer(expense, hash) ? expense.id : null;
  return queryOptions({
    queryKey: ['receipt', hash, expenseId],
    async queryFn(): Promise<Picture> {
      const local = await services.workspace().photos.uriOf(hash);
      if (local && RECEIPT_FILE_TYPES[mediaType].drawable) return { uri: local };
      if (!expenseId) return { missing: local ? 'unsent' : 'awaited' };
      const { uri } = await services.api.download(
        downloadReceipt,
        { params: { projectId, expenseId, hash }, query: { as: 'picture' } },
        (request) => ports.transfers.fetchPicture(request),
      );
      return uri ? { uri } : { missing: 'awaited' };
    },
    // The same photo stays in sight, zoomed as it was, when its upload ends.
    placeholderData: (shown, before) => (before?.queryKey[1] === hash ? shown : undefined),
  });
}

interface ReceiptPictureProps {
  receipt: Receipt | null;
  /** Absent where there is no expense yet, and so only this device's file. */
  expenseId?: string;
  /** Without one, it takes the room that its parent has left. */
  height?: number;
}

interface AttachedPictureProps extends Pick<ReceiptPictureProps, 'height'> {
  projectId: string;
  receipt: Receipt;
  expense: Expense | undefined;
}

/** For a screen outside the receipt's project. */
export function AttachedPicture({ projectId, receipt, expense, height }: AttachedPictureProps) {
  const t = useStrings(strings);
  const { data, error, refetch } = useQuery(pictureQuery(useApp(), projectId, receipt, expense));

  if (data && 'uri' in data) return <ZoomablePicture uri={data.uri} label={t('picture')} height={height} />;
  if (data) {
    const icon = data.missing === 'unsent' ? FileText : CloudUpload;
    return <PictureNotice height={height} icon={icon} message={t(data.missing)} />;
  }
  return error ? <PictureFailure height={height} error={error} onRetry={refetch} /> : <PictureNotice height={height} />;
}

/** A zoomable receipt of the open project: this device's own file where it has one, and otherwise the server's. */
export function ReceiptPicture({ receipt, expenseId = '', height }: ReceiptPictureProps) {
  const t = useStrings(strings);
  const { project, books } = useOpenProject();
  if (!receipt) return <PictureNotice height={height} icon={ReceiptText} message={t('none')} />;

  const expense = books.expenses.get(expenseId);
  return (
    <Stack grow={height === undefined}>
      <AttachedPicture projectId={project.id} {...{ expense, receipt, height }} />
      {receipt.mediaType === 'application/pdf' && expense && isOnServer(expense, receipt.hash) && (
        <WholePdf {...{ expense, receipt }} />
      )}
    </Stack>
  );
}

/** Fetches an expense's picture ahead of time, so that it is there when the expense is shown. */
export function usePrefetchReceipt(): (expense: Expense) => Promise<void> {
  const app = useApp();
  const projectId = useOpenProject().project.id;
  return useCallback(
    async (expense) => {
      if (expense.receipt)
        await app.services.queries.prefetchQuery(pictureQuery(app, projectId, expense.receipt, expense));
    },
    [app, projectId],
  );
}
