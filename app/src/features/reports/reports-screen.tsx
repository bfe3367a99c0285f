import { isUnderWay, listReports, listTemplates } from '@set-defteri/domain/reports';
import Coins from 'lucide-react-native/icons/coins';
import { useEffect } from 'react';
import { useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useAccount, useEndpoint, useServices } from '../../core/services';
import { useNavigation, useOpenProject } from '../../core/shell';
import { Button, ErrorState, LoadingState, Panes, Screen, useScreenActive } from '../../ui';
import { NewReport } from './new-report';
import { PastReports } from './past-reports';
import { strings } from './strings';

const POLL_MS = { underWay: 700, idle: 15_000 };

function useReports(projectId: string) {
  const { workspace } = useServices();
  const active = useScreenActive();
  const reports = useEndpoint(
    listReports,
    { params: { projectId } },
    { refetchInterval: ({ state }) => active && POLL_MS[state.data?.some(isUnderWay) ? 'underWay' : 'idle'] },
  );
  // The balance comes with a sync, and should fall as the report turns ready.
  const readyCount = reports.data?.filter(({ state }) => state === 'ready').length;
  useEffect(() => {
    if (readyCount) void workspace().syncNow();
  }, [readyCount, workspace]);
  return reports;
}

export default function ReportsScreen(route: Route<'reports'>) {
  const t = useStrings(strings);
  const { project } = useOpenProject();
  const { push } = useNavigation();
  const credits = useAccount()?.credits ?? 0;
  const reports = useReports(route.projectId);
  const templates = useEndpoint(listTemplates, { params: { projectId: route.projectId } });
  const error = reports.error ?? templates.error;

  return (
    <Screen
      title={t('title')}
      subtitle={project.name}
      actions={
        <Button
          kind="quiet"
          icon={Coins}
          label={t('credits', { count: credits })}
          onPress={() => push({ name: 'credits' })}
        />
      }
    >
      {reports.data && templates.data ? (
        <Panes>
          <NewReport route={route} reports={reports.data} templates={templates.data} />
          <PastReports reports={reports.data} />
        </Panes>
      ) : error ? (
        <ErrorState error={error} onRetry={() => Promise.all([reports.refetch(), templates.refetch()])} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
