import { budgetState, totalSpent } from '@set-defteri/domain/projects';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStrings } from '../../core/i18n';
import type { ProjectView } from '../../core/services';
import { Tag } from '../../ui';
import { strings } from './strings';

const LOOKS = {
  normal: { icon: Check, tone: 'good' },
  amber: { icon: TriangleAlert, tone: 'warning' },
  red: { icon: CircleAlert, tone: 'danger' },
  unbudgeted: { icon: Minus },
  archived: { icon: Archive },
} as const;

function statusOf({ project, totals }: ProjectView): keyof typeof LOOKS {
  if (project.archived) return 'archived';
  return project.totalBudget === 0 ? 'unbudgeted' : budgetState(totalSpent(totals), project.totalBudget);
}

export function StatusTag({ view }: { view: ProjectView }) {
  const t = useStrings(strings);
  const status = statusOf(view);
  return <Tag label={t(status)} {...LOOKS[status]} />;
}
