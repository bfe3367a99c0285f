import { isOwner } from '@set-defteri/domain/books';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gauge from 'lucide-react-native/icons/gauge';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Menu from 'lucide-react-native/icons/menu';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import TableProperties from 'lucide-react-native/icons/table-properties';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Glyph } from '../../ui';
import { useStrings } from '../i18n';
import type { Route } from '../routes';
import { useAttention, useInbox, type ProjectView } from '../services';
import { strings } from './strings';
import { waitingIn } from './waiting';

export const SECTION_ICONS = {
  home: Gauge,
  expenses: ReceiptText,
  scan: ScanLine,
  advances: HandCoins,
  more: Menu,
  review: ListChecks,
  team: Users,
  statement: Wallet,
  analytics: ChartColumn,
  reports: FileSpreadsheet,
  templates: TableProperties,
  editProject: Sliders,
  attention: TriangleAlert,
  projects: Clapperboard,
  inbox: Bell,
  settings: Settings,
};

type SectionRoute = Route<keyof typeof SECTION_ICONS>;

export interface Section {
  route: SectionRoute;
  label: string;
  icon: Glyph;
  /** How many things wait there. */
  count: number;
}

type Entry = [route: SectionRoute, count?: number];

function tabsOf(view: ProjectView): Entry[] {
  const projectId = view.project.id;
  const { expensesToCorrect, advancesToDecide, advancesToSend, advancesToConfirm } = waitingIn(view);
  return [
    [{ name: 'home', projectId }],
    [{ name: 'expenses', projectId }, expensesToCorrect],
    [{ name: 'scan', projectId }],
    [{ name: 'advances', projectId }, advancesToDecide + advancesToSend + advancesToConfirm],
  ];
}

function furtherOf(view: ProjectView): Entry[] {
  const projectId = view.project.id;
  if (!isOwner(view.me))
    return [[{ name: 'statement', projectId, membershipId: view.me.id }], [{ name: 'analytics', projectId }]];
  return [
    [{ name: 'review', projectId }, waitingIn(view).expensesToReview],
    [{ name: 'team', projectId }],
    [{ name: 'analytics', projectId }],
    [{ name: 'reports', projectId }],
    [{ name: 'templates', projectId }],
    [{ name: 'editProject', projectId }],
  ];
}

/** Where this person can go: a project's tabs, its further sections, and those outside any project. */
export function useSections(view: ProjectView | undefined): Record<'tabs' | 'further' | 'general', Section[]> {
  const t = useStrings(strings);
  const unread = useInbox().filter(({ read }) => !read).length;
  const refused = useAttention().length;
  const general: Entry[] = [[{ name: 'projects' }], [{ name: 'inbox' }, unread], [{ name: 'settings' }]];
  if (refused > 0) general.unshift([{ name: 'attention' }, refused]);

  const describe = ([route, count = 0]: Entry) => ({
    route,
    count,
    label: t(route.name),
    icon: SECTION_ICONS[route.name],
  });
  return {
    tabs: view ? tabsOf(view).map(describe) : [],
    further: view ? furtherOf(view).map(describe) : [],
    general: general.map(describe),
  };
}
