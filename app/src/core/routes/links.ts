import { ROUTE_NAMES, ROUTES, type Route } from './table';

export const BASE_PATH = '/app';

const PARAM = /:(\w+)/g;
const ADDRESS = new RegExp(`^${BASE_PATH}(/[^?#]*?)/?(?:\\?([^#]*))?(?:#.*)?$`);

/** The route's address in a browser, such as `/app/projects/…/expenses?category=meals`. */
export function pathOf({ name, ...params }: Route): string {
  const unused = new Map(Object.entries<string | undefined>(params));
  const path = ROUTES[name].path.replace(PARAM, (_, key: string) => {
    const value = unused.get(key) ?? '';
    unused.delete(key);
    return value;
  });
  const query = new URLSearchParams();
  for (const [key, value] of unused) if (value) query.append(key, value);
  return [BASE_PATH + path, query.toString()].filter(Boolean).join('?');
}

/** Null where the address names no screen. */
export function routeOf(address: string): Route | null {
  const [, path = '', query = ''] = ADDRESS.exec(address) ?? [];
  for (const name of ROUTE_NAMES) {
    const match = new RegExp(`^${ROUTES[name].path.replace(PARAM, '(?<$1>[^/]+)')}$`).exec(path);
    if (!match) continue;
    const params = ROUTES[name].params.safeParse({
      ...Object.fromEntries(new URLSearchParams(query)),
      ...match.groups,
    });
    if (params.success) return { ...params.data, name } as Route;
  }
  return null;
}

/** Routes that differ only in their query are one screen, which stays mounted from one to the other. */
export const screenKeyOf = (route: Route): string => pathOf(route).replace(/\?.*/, '');
