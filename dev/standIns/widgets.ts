import type { WidgetData } from '../../libs/common/models/widget';
import type { WidgetHost } from '../../libs/common/services/widgets';

export interface WidgetsStandIn extends WidgetHost {
  /** What was last published, as a widget would read it back. */
  data(): WidgetData | null;
  subscribe(listener: () => void): () => void;
}

export function createWidgetsStandIn(): WidgetsStandIn {
  const listeners = new Set<() => void>();
  let stored: WidgetData | null = null;
  return {
    async publish(data) {
      stored = JSON.parse(JSON.stringify(data));
      listeners.forEach(listener => listener());
    },
    data: () => stored,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
