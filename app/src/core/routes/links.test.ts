import { pathOf, ROUTE_NAMES, routeOf, ROUTES } from '.';

const projectId = '0198c1de-7a11-7000-8000-000000000001';

test.each(ROUTE_NAMES)('the address of %s leads back to it', (name) => {
  const keys = [...ROUTES[name].path.matchAll(/:(\w+)/g)].map(([, key]) => key);
  const route = { name, ...Object.fromEntries(keys.map((key) => [key, key === 'kind' ? 'request' : projectId])) };
  expect(routeOf(pathOf(route))).toEqual(route);
});

test('a filter travels in the query, whatever was typed', () => {
  const route = { name: 'expenses', projectId, category: 'meals', from: '2026-05-01', search: 'ışık & ses/app/?#=+' };
  expect(routeOf(pathOf(route))).toEqual(route);
});

test.each(['/app/reset-password?token=a-b_c', '/app/reset-password/?utm_source=mail&token=a-b_c#top'])(
  '%s opens its screen',
  (link) => {
    expect(routeOf(link)).toEqual({ name: 'resetPassword', token: 'a-b_c' });
  },
);

test('a mangled filter is dropped and the screen still opens', () => {
  expect(routeOf(`/app/projects/${projectId}/expenses?from=yesterday&status=draft`)).toEqual({
    name: 'expenses',
    projectId,
    status: 'draft',
  });
});

test.each(['', '/app', '/app/', '/app/nowhere', '/app/projects/7', '/sign-in'])('"%s" names no screen', (link) => {
  expect(routeOf(link)).toBeNull();
});
