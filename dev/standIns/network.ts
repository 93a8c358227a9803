import type { Network } from '../../libs/common/services/ai';
import { createObservable } from './observable';

export function createNetworkStandIn(initiallyOnline = true) {
  const online = createObservable(initiallyOnline);
  const network: Network = {
    watch(listener) {
      listener(online.get());
      return online.subscribe(() => listener(online.get()));
    },
  };
  return { ...network, online };
}

export type NetworkStandIn = ReturnType<typeof createNetworkStandIn>;
