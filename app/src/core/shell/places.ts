import { ROUTES, type Route, type RouteName } from '../routes';

/** Where Back leads from a screen that was opened by a link, and so has nothing under it. */
const PARENTS: Record<RouteName, RouteName | null> = {
  signIn: null,
  signUp: 'signIn',
  forgotPassword: 'signIn',
  resetPassword: 'signIn',
  projects: null,
  newProject: 'projects',
  inbox: 'projects',
  attention: 'projects',
  credits: 'projects',
  settings: 'projects',
  home: 'projects',
  more: 'home',
  editProject: 'home',
  scan: 'home',
  scanReview: 'home',
  expenses: 'home',
  newExpense: 'expenses',
  expense: 'expenses',
  editExpense: 'expense',
  correctEntry: 'attention',
  review: 'home',
  advances: 'home',
  newAdvance: 'advances',
  advance: 'advances',
  team: 'home',
  statement: 'home',
  closing: 'statement',
  pastClosing: 'statement',
  analytics: 'home',
  reports: 'home',
  templates: 'reports',
  template: 'templates',
};

export function parentOf(route: Route): Route | null {
  const name = PARENTS[route.name];
  // A parent's path names no param that its child's does not.
  return name && ({ ...ROUTES[name].params.parse(route), name } as Route);
}

/** The screen itself, then its parent, and so on up. */
export function lineageOf(name: RouteName): RouteName[] {
  const parent = PARENTS[name];
  return parent ? [name, ...lineageOf(parent)] : [name];
}

export function isOpenTo(signedIn: boolean, { name }: Route): boolean {
  const { access } = ROUTES[name];
  return access === 'anyone' || signedIn === (access !== 'guest');
}

/** The first screen for a normal start (`wanted` is null), a link or a notification. */
export function firstScreen(wanted: Route | null, signedIn: boolean): Route {
  if (wanted && isOpenTo(signedIn, wanted)) return wanted;
  if (!signedIn) return { name: 'signIn' };
  // An invitation's link leads to Sign up, but its addressee may have an account already.
  return { name: 'projects', invitation: wanted && 'invitation' in wanted ? wanted.invitation : undefined };
}
