/** Collects what the pages of a test complain of. */
export function createConsoleWatch() {
  const complaints = [];
  // Only a test itself can cause these, by cutting the connection or by blocking the service worker.
  const allowed = [/net::ERR_INTERNET_DISCONNECTED/, /Service Worker registration blocked by Playwright/];
  return {
    watch(context) {
      context.on('weberror', (fault) => complaints.push(fault.error().stack || fault.error().message));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()))
          complaints.push(`${message.text()} ${message.location().url}`);
      });
    },
    allow: (pattern) => void allowed.push(pattern),
    unexpected: () => complaints.filter((complaint) => !allowed.some((pattern) => pattern.test(complaint))),
  };
}
