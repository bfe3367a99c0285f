import { updateAccount } from '@set-defteri/domain/accounts';
import { endpoint } from '@set-defteri/domain/api';
import { newExpense } from '@set-defteri/domain/test/production';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as z from 'zod';
import { settle } from '../../../test/memory-clock';
import { memoryDevice } from '../../../test/memory-device';
import { memoryProduction } from '../../../test/memory-production';
import {
  createServices,
  ServicesProvider,
  useCan,
  useCommands,
  useEndpoint,
  useEndpointMutation,
  useExpenses,
  useProject,
  useSyncStatus,
} from '.';

const greeting = endpoint({ method: 'GET', path: '/greetings/:name', summary: '', reply: z.string() });

async function appOf({ server }, { user }) {
  const device = memoryDevice(server);
  const { ports, runtime } = device.platform();
  const services = createServices(ports, runtime);
  // The cache's own timers would keep jest waiting.
  services.queries.setQueryDefaults([], { gcTime: Infinity });
  services.queries.getDefaultOptions().mutations.gcTime = Infinity;
  await services.session.signIn({ email: user.email, password: 'any password' }).then(settle);
  const wrapper = ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>;
  return { device, services, render: (hook) => renderHook(hook, { wrapper }).result };
}

test('a saved expense is listed at once, and is pending until the server has it', async () => {
  const production = memoryProduction();
  const { projectId, member } = production;
  const { device, render } = await appOf(production, member);
  const intent = newExpense(member.id);
  const screen = render(function useScreen() {
    return {
      ...useCommands(projectId),
      ...useSyncStatus(),
      count: useExpenses(projectId).length,
      isPending: useProject(projectId).pendingIds.has(intent.expenseId),
    };
  });

  device.online.value = false;
  await act(() => screen.current.run(intent).then(settle));
  expect(screen.current).toMatchObject({ badge: 'pending', pending: 1, count: 1, isPending: true });
  await act(() => (device.online.set(true), settle()));
  expect(screen.current).toMatchObject({ badge: 'synced', pending: 0, count: 1, isPending: false });
});

test.each([
  ['owner', true],
  ['member', false],
])('whether the %s can approve is %s, and nobody can once signed out', async (role, allowed) => {
  const production = memoryProduction();
  const { id, revision } = production.member.spends();
  const { services, render } = await appOf(production, production[role]);
  const canApprove = render(function useCanApprove() {
    return useCan(production.projectId)({ type: 'expense.approve', expenseId: id, revision });
  });
  expect(canApprove.current).toBe(allowed);
  await act(() => services.session.signOut());
  expect(canApprove.current).toBe(false);
});

test("an endpoint's address carries any text as text, and its reply is forgotten at sign-out", async () => {
  const production = memoryProduction();
  production.server.serve(greeting, ({ params, query }) => `${query.word} ${decodeURIComponent(params.name)}`);
  const { services, render } = await appOf(production, production.owner);
  const query = render(function useGreeting() {
    return useEndpoint(greeting, { params: { name: 'Işık/Ses?' }, query: { word: 'a&b=#' } }).data;
  });
  await waitFor(() => expect(query.current).toBe('a&b=# Işık/Ses?'));
  await act(() => services.session.signOut());
  expect(services.queries.getQueriesData({})).toEqual([]);
});

test('a failure tells being offline from being refused', async () => {
  const production = memoryProduction();
  const failure = { code: 'request_invalid', fields: { name: 'required' } };
  production.server.serve(updateAccount, () => Response.json(failure, { status: 400 }));
  const { device, render } = await appOf(production, production.owner);
  const rename = render(function useRename() {
    return useEndpointMutation(updateAccount);
  });

  rename.current.mutate({ body: {} });
  await waitFor(() => expect(rename.current.error).toMatchObject({ ...failure, status: 400 }));
  device.online.value = false;
  rename.current.mutate({ body: {} });
  await waitFor(() => expect(rename.current.error).toMatchObject({ code: 'offline', status: null }));
});
