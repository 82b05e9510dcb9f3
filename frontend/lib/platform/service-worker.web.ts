/** Late enough that saving the app does not compete with loading its first screen. */
const REGISTER_AFTER_MS = 1_500;

/** Saves the website for offline use. Plain http off localhost has no service worker, and does without. */
export function keepForOffline(onNewVersion: () => void): void {
  if (!('serviceWorker' in navigator) || __DEV__) return;
  const workers = navigator.serviceWorker;
  let controlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (controlled) onNewVersion();
    controlled = true;
  });

  async function register(): Promise<void> {
    await workers.register('/sw.js');
    const registration = await workers.ready;
    // An app on the home screen may go weeks without a page load, which is when browsers look for updates.
    document.addEventListener('visibilitychange', () => void registration.update().catch(() => undefined));
  }
  setTimeout(() => register().catch(() => undefined), REGISTER_AFTER_MS);
}
