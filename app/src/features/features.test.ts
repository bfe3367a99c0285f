import { FEATURES } from '.';
import { ROUTE_NAMES } from '../core/routes';

test('every route has a screen, in exactly one feature', () => {
  const drawn = FEATURES.flatMap(({ screens = {} }) => Object.keys(screens));
  expect(drawn.sort()).toEqual(ROUTE_NAMES.toSorted());
});
