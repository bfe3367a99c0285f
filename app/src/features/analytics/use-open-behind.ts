import type { Figure } from '@set-defteri/domain/analytics';
import { useNavigation, useOpenProject } from '../../core/shell';

/** Opens the list of the expenses behind a figure. */
export function useOpenBehind(): (figure: Pick<Figure, 'filter'>) => void {
  const { project } = useOpenProject();
  const { push } = useNavigation();
  return ({ filter }) => push({ name: 'expenses', projectId: project.id, ...filter });
}
