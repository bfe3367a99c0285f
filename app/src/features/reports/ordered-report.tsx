import type { Report } from '@set-defteri/domain/reports';
import { useFormat, useStrings, useWording } from '../../core/i18n';
import { Banner, Button, Columns, Stack } from '../../ui';
import { ReportProgress, useReportButtons } from './report-parts';
import { strings } from './strings';

/** Takes the place of Generate, so that a second tap orders nothing and the file arrives under the thumb. */
export function OrderedReport({ report, onDone }: { report: Report; onDone: () => void }) {
  const t = useStrings(strings);
  const word = useWording();
  const { money } = useFormat();
  const { download, share, zip } = useReportButtons(report);
  const { failure, tally } = report;
  const another = <Button kind="quiet" label={t('another')} onPress={onDone} />;

  return (
    <Stack testID="ordered-report">
      {failure ? (
        <Banner tone="danger" title={t('failed')} message={word(failure)}>
          <Button label={t('another')} onPress={onDone} />
        </Banner>
      ) : tally ? (
        <Banner
          tone="good"
          title={t('ready')}
          message={[t('lines', { count: tally.lines }), money(tally.total)].join(' · ')}
          action={another}
        >
          <Stack gap={8}>
            <Button kind="primary" {...download} />
            <Columns gap={8} align="stretch">
              <Button {...share} />
              {zip && <Button {...zip} />}
            </Columns>
          </Stack>
        </Banner>
      ) : (
        <Banner title={t('preparing')} message={t('preparingMessage')}>
          <ReportProgress report={report} />
        </Banner>
      )}
    </Stack>
  );
}
