import { selectAt } from '../selectors/context';
import { makeWidgetData, selectWidgetSources } from '../selectors/widgets';
import type { Listener } from '../types';

export const widgetsListener: Listener = {
  inputs: state => [selectWidgetSources(state)],
  run(_, getState, { services: { system, widgets } }) {
    const state = getState();
    const at = selectAt(state, system.now());
    return widgets.publish(makeWidgetData(selectWidgetSources(state), at));
  },
};
