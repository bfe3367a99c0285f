import { nameIn } from '@set-defteri/domain/projects';
import type { Report, ReportScope } from '@set-defteri/domain/reports';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useFormat, useStrings, useWording } from '../../core/i18n';
import { SECTION_ICONS, useOpenProject } from '../../core/shell';
import { Button, Group, ListRow, Money, Row, Section, Stack, Tag, Text } from '../../ui';
import { ReportProgress, useReportButtons } from './report-parts';
import { strings } from './strings';

const PAGE_LENGTH = 10;

function useScopeText({ from, to, membershipId = '', episodeId = '', departmentId = '', approvedOnly }: ReportScope) {
  const t = useStrings(strings);
  const { shortDay } = useFormat();
  const { project, books } = useOpenProject();
  const parts = [
    books.memberships.get(membershipId)?.name,
    nameIn(project.episodes, episodeId),
    nameIn(project.departments, departmentId),
    (from ?? to) && [...new Set([from, to])].map((end) => (end ? shortDay(end) : '…')).join(' – '),
    approvedOnly && t('approvedOnly'),
  ];
  return parts.filter(Boolean).join(' · ') || t('everything');
}

function PastReport({ report }: { report: Report }) {
  const t = useStrings(strings);
  const word = useWording();
  const { instant } = useFormat();
  const { download, share, zip } = useReportButtons(report);
  const { tally, failure } = report;

  return (
    <Stack testID="past-report" gap={8} padX={16} padY={12}>
      <Stack gap={2}>
        <Row gap={12} align="start">
          <Text variant="strong" grow>
            {useScopeText(report.scope)}
          </Text>
          {tally && <Money amount={tally.total} />}
        </Row>
        <Row gap={12} align="start">
          <Text variant="caption" grow>
            {[instant(report.createdAt), report.templateName ?? t('standard')].join(' · ')}
          </Text>
          {tally && <Text variant="caption">{t('lines', { count: tally.lines })}</Text>}
        </Row>
      </Stack>
      <ReportProgress report={report} />
      {failure && (
        <>
          <Tag tone="danger" icon={CircleAlert} label={t('failed')} />
          <Text variant="caption">{word(failure)}</Text>
        </>
      )}
      {tally && (
        // The buttons' words line up with the text above, and their targets reach into the padding.
        <Row wrap gap={4} style={{ margin: -8 }}>
          <Button kind="quiet" {...download} />
          <Button kind="quiet" {...share} />
          {zip && <Button kind="quiet" {...zip} />}
        </Row>
      )}
    </Stack>
  );
}

export function PastReports({ reports }: { reports: Report[] }) {
  const t = useStrings(strings);
  const [shown, setShown] = useState(PAGE_LENGTH);
  return (
    <Section title={t('past')}>
      <Group>
        {reports.length === 0 && (
          <ListRow icon={SECTION_ICONS.reports} title={t('nonePast')} detail={t('nonePastDetail')} />
        )}
        {reports.slice(0, shown).map((report) => (
          <PastReport key={report.id} report={report} />
        ))}
      </Group>
      {reports.length > shown && (
        <Button kind="quiet" label={t('older')} onPress={() => setShown(shown + PAGE_LENGTH)} />
      )}
    </Section>
  );
}
