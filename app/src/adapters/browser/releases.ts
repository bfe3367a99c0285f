const hasTypedText = () =>
  [...document.querySelectorAll<HTMLInputElement>('input, textarea')].some(({ value }) => value !== '');

/** The service worker stores a new release in the background. An open page runs the old one until it is loaded again. */
export async function followReleases(): Promise<void> {
  // There is no worker on the dev server, or where the browser's settings forbid one.
  const registration = await navigator.serviceWorker?.ready;
  if (!registration) return;
  const own = registration.active;

  // A browser looks for a release only when a page loads, and a desk's tab stays open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden && navigator.onLine) registration.update().catch(() => {});
  });

  // A script that this page had yet to load went with its release.
  addEventListener('vite:preloadError', () => {
    if (registration.active !== own && !hasTypedText()) location.reload();
  });
}
