import type { WidgetData } from '../../libs/common/models/widget';
import type { WidgetHost } from '../../libs/common/services/widgets';
import { createObservable } from './observable';

export interface WidgetsStandIn extends WidgetHost {
  /** What was last published, as a widget would read it back. */
  data(): WidgetData | null;
  subscribe(listener: () => void): () => void;
}

export function createWidgetsStandIn(): WidgetsStandIn {
  const { get, set, subscribe } = createObservable<WidgetData | null>(null);
  return {
    publish: async data => set(JSON.parse(JSON.stringify(data))),
    data: get,
    subscribe,
  };
}
