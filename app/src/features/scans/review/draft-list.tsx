import type { Paper } from '@set-defteri/domain/duplicates';
import { isForeign, unsureFields } from '@set-defteri/domain/scans';
import { useStrings } from '../../../core/i18n';
import { useOffline, useToday } from '../../../core/services';
import { SECTION_ICONS, useNavigation, useOpenProject } from '../../../core/shell';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  OfflineBanner,
  ProgressBar,
  Screen,
  Stack,
  Text,
  useWide,
} from '../../../ui';
import { useSuspicions } from '../../duplicates/use-suspicions';
import { isUnderWay, type Draft } from '../drafts/draft';
import type { Standing } from '../standing';
import { ConfirmSure } from './confirm-sure';
import { DraftRow } from './draft-row';
import { strings } from './strings';

function Progress({ drafts }: { drafts: Draft[] }) {
  const t = useStrings(strings);
  const progress = { done: drafts.filter((draft) => !isUnderWay(draft)).length, total: drafts.length };
  if (useOffline()) return <OfflineBanner message={t('offlineList')} />;
  return (
    <Stack gap={8} padY={4}>
      <ProgressBar label={t('progress', progress)} {...progress} />
      <Text variant="caption" aria-live="polite">
        {t('progress', progress)}
      </Text>
    </Stack>
  );
}

export function DraftList({ drafts, papers }: { drafts: Draft[]; papers: Paper[] }) {
  const t = useStrings(strings);
  const today = useToday();
  const { project } = useOpenProject();
  const { back, replace, switchTo } = useNavigation();
  const { suspicionOf, checking } = useSuspicions(papers, papers);
  const ScanButton = useWide() ? Button : IconButton;

  function standingOf(draft: Draft): Standing {
    if (draft.state !== 'ready') return draft.state;
    const suspicion = suspicionOf(draft.id);
    if (suspicion) return `${suspicion.certainty}-duplicate`;
    if (isForeign(draft.reading, project.currency)) return 'foreign';
    return unsureFields(draft.reading, project.currency, today).length > 0 ? 'unsure' : 'ready';
  }

  const rows = drafts.map((draft, index) => ({ draft, number: index + 1, standing: standingOf(draft) }));
  const sure = rows.filter(({ standing }) => standing === 'ready').map(({ draft }) => draft);
  const scanMore = {
    icon: SECTION_ICONS.scan,
    label: t('scanMore'),
    onPress: () => replace({ name: 'scan', projectId: project.id }),
  };

  return (
    <Screen
      layout="list"
      title={t('listTitle')}
      subtitle={project.name}
      actions={drafts.length > 0 && <ScanButton {...scanMore} />}
      toolbar={drafts.some(isUnderWay) && <Progress drafts={drafts} />}
      footer={
        sure.length > 0 && (
          <ConfirmSure drafts={sure} checking={checking} onDone={() => sure.length === drafts.length && back()} />
        )
      }
    >
      <List
        items={rows}
        keyOf={({ draft }) => draft.id}
        renderItem={(row) => <DraftRow {...row} />}
        empty={
          <EmptyState icon={SECTION_ICONS.scan} title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button kind="primary" {...scanMore} />
            <Button
              kind="quiet"
              label={t('seeExpenses')}
              onPress={() => switchTo({ name: 'expenses', projectId: project.id })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
