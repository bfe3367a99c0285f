import type { Links } from '../../ports/links';

export const links: Links = {
  open: async (url) => location.assign(url),
  watchIncoming: () => () => {},
};
