import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { type Agenda, buildAgenda } from '../../core/agenda/agenda';
import { orderFor } from '../../core/agenda/order';
import type { At } from '../../core/calendar/zone';
import type { RootState } from '../root';
import { selectLocale } from './context';
import { selectEventsIgnoringTicks } from './events';

const selectOrder = createSelector(
  [
    (state: RootState) => state.settings.sortOrder,
    (state: RootState) => selectLocale(state).code,
  ],
  orderFor,
  { memoize: lruMemoize },
);

let last: Agenda | undefined;

/** Keeps its identity until an event changes or an occurrence ends. */
export const selectAgenda = (state: RootState, at: At) =>
  (last = buildAgenda(
    selectEventsIgnoringTicks(state),
    at,
    selectOrder(state),
    last,
  ));
