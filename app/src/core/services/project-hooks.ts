import type { Expense } from '@set-defteri/domain/books';
import type { Intent } from '@set-defteri/domain/commands';
import { useCallback, useMemo } from 'react';
import type { ProjectView } from '../store';
import { useEngineState } from './account-hooks';
import { useServices } from './services';

const NO_EXPENSES: readonly Expense[] = [];

const useFromView = <Slice>(projectId: string, select: (view: ProjectView | undefined) => Slice): Slice =>
  useEngineState(({ projects }) => select(projects.find(({ project }) => project.id === projectId)));

/** Newest first, archived ones included. */
export const useProjects = () => useEngineState(({ projects }) => projects);

/** Undefined where the person is not in the project, or it has not reached this device yet. */
export const useProject = (projectId: string) => useFromView(projectId, (view) => view);

/** Newest first, without the deleted. The same array until an expense changes. */
export const useExpenses = (projectId: string) => useFromView(projectId, (view) => view?.expenses() ?? NO_EXPENSES);

/** Runs `select` once for each change to the project. Define it outside the component, or with `useCallback`. */
export function useBooks<Value>(projectId: string, select: (view: ProjectView) => Value): Value | undefined {
  const view = useProject(projectId);
  return useMemo(() => view && select(view), [view, select]);
}

/** Whether the rules would allow an intent now, for deciding whether to show its button. */
export function useCan(projectId: string): (intent: Intent) => boolean {
  const { workspace } = useServices();
  const view = useProject(projectId);
  return useCallback((intent) => !!view && workspace().preview(view.project.id, intent).ok, [view, workspace]);
}

export function useCommands(projectId: string) {
  const { workspace } = useServices();
  return useMemo(
    () => ({
      run: (intent: Intent, options?: { replaces?: string }) => workspace().run(projectId, intent, options),
      runAll: (intents: Intent[]) => workspace().runAll(projectId, intents),
    }),
    [workspace, projectId],
  );
}
