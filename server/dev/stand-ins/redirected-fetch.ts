/** Sends each request to the same path below `baseUrl`, whatever host it names, so that none can leave this machine. */
export const redirectedFetch =
  (baseUrl: string): typeof fetch =>
  (address, init) => {
    const { pathname, search } = new URL(address instanceof Request ? address.url : address);
    return fetch(`${baseUrl}${pathname}${search}`, init);
  };
