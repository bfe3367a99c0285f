// The service worker fetches a new release in the background, and then waits. A page in use is never reloaded for it.

/** The old worker may be busy, and the app does not wait for it for ever. */
const HANDOVER_MS = 3000;

/** There is no worker on the dev server, or where the browser's settings forbid one. */
const registration = async () => navigator.serviceWorker?.getRegistration().catch(() => undefined);

/** Has a waiting release take over, and then loads the page again, unless the person has begun to use it. */
export async function takeWaitingRelease(): Promise<void> {
  const waiting = (await registration())?.waiting;
  if (!waiting) return;
  let isTouched = false;
  for (const event of ['keydown', 'pointerdown', 'input']) addEventListener(event, () => (isTouched = true), true);
  navigator.serviceWorker.addEventListener('controllerchange', () => !isTouched && location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
  await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
}

/** A browser looks for a release only when a page loads, and a desk's tab stays open for weeks. */
export function watchForReleases(): void {
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden && navigator.onLine) void registration().then((found) => found?.update().catch(() => {}));
  });
}
