import {
  downloadReport,
  downloadReportReceipts,
  REPORT_STEPS,
  reportFiles,
  type Report,
} from '@set-defteri/domain/reports';
import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import { useLanguage, useStrings } from '../../core/i18n';
import { useServices } from '../../core/services';
import { useOpenProject, usePorts } from '../../core/shell';
import { ProgressBar, Stack, Text } from '../../ui';
import { strings } from './strings';

/** It draws nothing once the report is ready or has failed. */
export function ReportProgress({ report }: { report: Report }) {
  const t = useStrings(strings);
  const step = REPORT_STEPS.find((name) => name === report.state);
  if (!step) return null;
  return (
    <Stack gap={8}>
      <ProgressBar label={t('preparing')} done={REPORT_STEPS.indexOf(step) + 1} total={REPORT_STEPS.length + 1} />
      <Text variant="caption">{t(step)}</Text>
    </Stack>
  );
}

/** The buttons of a ready report. It has no ZIP where none of its lines has a receipt. */
export function useReportButtons(report: Report) {
  const t = useStrings(strings);
  const { api } = useServices();
  const { transfers } = usePorts();
  const { project } = useOpenProject();
  const files = reportFiles(report, project.name, useLanguage());
  const params = { projectId: project.id, reportId: report.id };

  const handOver = (how: 'save' | 'share', file: keyof typeof files) => () =>
    api.download(file === 'workbook' ? downloadReport : downloadReportReceipts, { params }, (request) =>
      transfers[how](files[file], request),
    );

  return {
    download: { label: t('download'), icon: Download, onPress: handOver('save', 'workbook') },
    share: { label: t('share'), icon: Share, onPress: handOver('share', 'workbook') },
    zip: report.tally?.receipts
      ? { label: t('zip'), icon: FolderArchive, onPress: handOver('save', 'receipts') }
      : null,
  };
}
