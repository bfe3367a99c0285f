import { Dimension } from '@set-defteri/domain/analytics';
import { Day } from '@set-defteri/domain/calendar';
import { CategoryKey } from '@set-defteri/domain/categories';
import { FilingFilter, RateKey, SortKey, StatusFilter } from '@set-defteri/domain/expenses';
import { Id } from '@set-defteri/domain/text';
import * as z from 'zod';

/** Who may open a screen. A guest is someone who has not signed in. */
export type Access = 'guest' | 'anyone' | 'user' | 'member' | 'owner';

/** A mangled value in a link's query is dropped, and the screen still opens. */
const maybe = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined).optional();

const text = maybe(z.string());
const invited = { invitation: text, email: text };
const period = { from: maybe(Day), to: maybe(Day) };
const filed = { membershipId: maybe(Id), episodeId: maybe(Id), departmentId: maybe(Id), ...period };

const screen = <Shape extends z.ZodRawShape>(access: Access, path: string, shape: Shape) => ({
  access,
  path,
  params: z.object(shape),
});

const inProject = <Shape extends z.ZodRawShape>(access: Access, path: string, shape: Shape) =>
  screen(access, `/projects/:projectId${path}`, { projectId: Id, ...shape });

/** Every screen. A param that the path does not name travels in the query. */
export const ROUTES = {
  signIn: screen('guest', '/sign-in', invited),
  signUp: screen('guest', '/sign-up', invited),
  forgotPassword: screen('guest', '/forgot-password', { email: text }),
  resetPassword: screen('anyone', '/reset-password', { token: text, email: text }),

  projects: screen('user', '/projects', { invitation: text }),
  newProject: screen('user', '/projects/new', {}),
  inbox: screen('user', '/inbox', {}),
  /** Across projects, since an entry outlasts its author's place in one. */
  attention: screen('user', '/attention', {}),
  credits: screen('user', '/credits', {}),
  settings: screen('user', '/settings', { drive: text }),

  home: inProject('member', '', {}),
  more: inProject('member', '/more', {}),
  editProject: inProject('owner', '/edit', {}),

  scan: inProject('member', '/scan', {}),
  scanReview: inProject('member', '/scan/review', { draftId: text }),

  expenses: inProject('member', '/expenses', {
    ...filed,
    episodeId: maybe(FilingFilter),
    departmentId: maybe(FilingFilter),
    category: maybe(CategoryKey),
    status: maybe(StatusFilter),
    vatRate: maybe(RateKey),
    search: text,
    sortBy: maybe(SortKey),
    order: maybe(z.enum(['ascending', 'descending'])),
  }),
  newExpense: inProject('member', '/expenses/new', { membershipId: maybe(Id), advanceId: maybe(Id) }),
  expense: inProject('member', '/expenses/:expenseId', { expenseId: Id }),
  editExpense: inProject('member', '/expenses/:expenseId/edit', { expenseId: Id }),
  correctEntry: inProject('member', '/attention/:commandId', { commandId: Id }),
  review: inProject('owner', '/review', { expenseId: maybe(Id) }),

  advances: inProject('member', '/advances', { tab: maybe(z.enum(['given', 'received'])) }),
  newAdvance: inProject('member', '/advances/new/:kind', {
    kind: z.enum(['give', 'request', 'hand-over']),
    toMembershipId: maybe(Id),
    sourceAdvanceId: maybe(Id),
  }),
  advance: inProject('member', '/advances/:advanceId', { advanceId: Id }),

  team: inProject('owner', '/team', {}),
  statement: inProject('member', '/team/:membershipId', { membershipId: Id }),
  closing: inProject('owner', '/team/:membershipId/closing', { membershipId: Id }),
  pastClosing: inProject('member', '/team/:membershipId/closings/:closingId', { membershipId: Id, closingId: Id }),

  analytics: inProject('member', '/analytics', { by: maybe(Dimension), ...period }),
  /** The order being put together, which outlasts a trip to the Credits store. `format` is a template's id. */
  reports: inProject('owner', '/reports', {
    ...filed,
    only: maybe(z.literal('approved')),
    format: maybe(z.union([Id, z.literal('default')])),
  }),
  templates: inProject('owner', '/templates', {}),
  template: inProject('owner', '/templates/:templateId', { templateId: Id }),
};

export type RouteName = keyof typeof ROUTES;

/** What a screen gets as its props. */
export type Params<Name extends RouteName> = z.infer<(typeof ROUTES)[Name]['params']>;

/** A place in the app, such as `{ name: 'expense', projectId, expenseId }`. */
export type Route<Name extends RouteName = RouteName> = {
  [Each in Name]: { name: Each } & (string extends keyof Params<Each> ? unknown : Params<Each>);
}[Name];

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

export const projectIdOf = (route: Route): string | undefined => ('projectId' in route ? route.projectId : undefined);
