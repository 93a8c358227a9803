import type { Links } from '../../libs/common/services/system';
import { createEmitter } from './observable';

export function createLinksStandIn(startedBy: string | null = null) {
  const opens = createEmitter<string>();
  const links: Links = {
    initial: async () => startedBy,
    onOpen: opens.subscribe,
  };
  return { ...links, open: opens.emit };
}
