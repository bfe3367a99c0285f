import { RECEIPT_FILE_TYPES } from '@set-defteri/domain/receipts';
import { downloadScanPicture } from '@set-defteri/domain/scans';
import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import { useStrings } from '../../core/i18n';
import { useApp } from '../../core/shell';
import { Icon, SIZE, Stack, Thumbnail, useColors, ZoomablePicture } from '../../ui';
import { PictureFailure, PictureNotice } from '../expenses/receipt/picture-notice';
import { strings } from '../expenses/receipt/strings';
import type { Draft } from './drafts/draft';

/** This device's own file, or the server's picture of a PDF or a HEIC once it is there. */
function usePictureOf({ projectId, receipt: { hash, mediaType }, sent }: Draft) {
  const { services, ports } = useApp();
  const { drawable } = RECEIPT_FILE_TYPES[mediaType];
  return useQuery({
    queryKey: ['scan', hash],
    enabled: drawable || sent,
    async queryFn() {
      if (drawable) return services.workspace().photos.uriOf(hash);
      const { uri } = await services.api.download(downloadScanPicture, { params: { projectId, hash } }, (request) =>
        ports.transfers.fetchPicture(request),
      );
      return uri;
    },
  });
}

export function DraftPicture({ draft, height }: { draft: Draft; height?: number }) {
  const t = useStrings(strings);
  const { data: uri, isLoading, error, refetch } = usePictureOf(draft);
  if (uri) return <ZoomablePicture uri={uri} label={t('picture')} height={height} />;
  if (error) return <PictureFailure height={height} error={error} onRetry={refetch} />;
  return <PictureNotice height={height} {...(!isLoading && { icon: FileText, message: t('unsent') })} />;
}

/** Decoration: the row or the button around it names the draft. */
export function DraftThumbnail({ draft }: { draft: Draft }) {
  const t = useStrings(strings);
  const { data: uri } = usePictureOf(draft);
  const tile = { borderRadius: SIZE.radius, backgroundColor: useColors().pressed };
  return (
    <Stack aria-hidden width={SIZE.row} height={SIZE.row} align="center" justify="center" style={tile}>
      {uri ? <Thumbnail uri={uri} label={t('picture')} /> : <Icon icon={FileText} tone="muted" />}
    </Stack>
  );
}
