import type { ExpenseFields } from '@set-defteri/domain/books';
import { getHistory, type ExpenseEdit } from '@set-defteri/domain/history';
import { useQuery } from '@tanstack/react-query';
import { codeOf, useFormat, useStrings, useWording } from '../../core/i18n';
import { useServices } from '../../core/services';
import { useOpenProject } from '../../core/shell';
import { Banner, Button, Group, ListRow, LoadingState, OfflineBanner, Section, Text } from '../../ui';
import { fieldNames } from '../expenses/field-names';
import { useFieldTexts } from '../expenses/field-texts';
import { DEED_LOOKS, stepsOf, type Step } from './deeds';
import { strings } from './strings';

/** A change that took longer than this to arrive was made offline, and may stand after later ones. */
const LATE_MS = 5 * 60_000;

function Changes({ edit }: { edit: ExpenseEdit }) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const textsOf = useFieldTexts(useOpenProject().books);
  const [before, after] = [textsOf(edit.before), textsOf(edit.after)];
  if (before.receipt && after.receipt) after.receipt = t('replaced');
  const change = (field: keyof ExpenseFields) =>
    `${name(field)}: ${before[field] || t('nothing')} → ${after[field] || t('nothing')}`;

  return edit.changed
    .filter((field) => before[field] !== after[field])
    .map((field) => (
      <Text key={field} variant="caption" tone="text">
        {change(field)}
      </Text>
    ));
}

function StepRow({ step: { deed, edit, intent, conflict, membershipId, madeAt, receivedAt } }: { step: Step }) {
  const t = useStrings(strings);
  const format = useFormat();
  const name = useOpenProject().books.memberships.get(membershipId)?.name ?? t('someone');
  const arrival = receivedAt - madeAt > LATE_MS ? [t('arrived', { instant: format.instant(receivedAt) })] : [];
  const reason = intent && 'reason' in intent && intent.reason;
  return (
    <ListRow {...DEED_LOOKS[deed]} title={t(deed, { name })} detail={[format.instant(madeAt), ...arrival].join(' · ')}>
      {reason ? (
        <Text variant="caption" tone="text">
          {reason}
        </Text>
      ) : null}
      {edit && <Changes edit={edit} />}
      {conflict && (
        <Text variant="caption" tone="warning">
          {t(conflict)}
        </Text>
      )}
    </ListRow>
  );
}

interface HistoryProps {
  /** An expense, advance or closing of the open project. */
  subjectId: string;
  /** Anything that changes whenever the row does, such as its revision or its state. */
  version: string;
}

function Steps({ subjectId, version }: HistoryProps) {
  const t = useStrings(strings);
  const word = useWording();
  const { api } = useServices();
  const { project, pendingIds } = useOpenProject();
  const isUnsent = pendingIds.has(subjectId);
  const { data, error, refetch } = useQuery({
    queryKey: [getHistory.path, subjectId, version],
    queryFn: () => api.call(getHistory, { params: { projectId: project.id, subjectId } }),
    placeholderData: (shown, before) => (before?.queryKey[1] === subjectId ? shown : undefined),
    enabled: !isUnsent,
  });

  if (data) {
    return (
      <Group>
        {stepsOf(data).map((step) => (
          <StepRow key={step.id} step={step} />
        ))}
      </Group>
    );
  }
  if (isUnsent) return <OfflineBanner message={t('unsent')} />;
  if (!error) return <LoadingState />;
  if (codeOf(error) === 'offline') return <OfflineBanner message={t('offline')} />;
  return (
    <Banner tone="danger" message={word(error)} action={<Button kind="quiet" label={t('retry')} onPress={refetch} />} />
  );
}

/** Who changed what, and when. */
export function History(props: HistoryProps) {
  const t = useStrings(strings);
  return (
    <Section title={t('title')}>
      <Steps {...props} />
    </Section>
  );
}
