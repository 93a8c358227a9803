import { createNetworkStandIn } from './network';

/** Follows the browser's connection, as well as the side panel. */
export function createBrowserNetwork() {
  const network = createNetworkStandIn(navigator.onLine);
  window.addEventListener('online', () => network.online.set(true));
  window.addEventListener('offline', () => network.online.set(false));
  return network;
}
