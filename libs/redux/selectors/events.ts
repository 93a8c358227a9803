import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { CountdownEvent } from '../../common/models/event';
import { changedPart } from '../../core/events/changedPart';
import type { RootState } from '../root';

export const selectEvent = (state: RootState, id: string | undefined) =>
  state.events.find(event => event.id === id);

export const selectCategory = (state: RootState, id: string | null) =>
  state.categories.find(category => category.id === id);

function sameButForChecklists(
  before: CountdownEvent[],
  after: CountdownEvent[],
) {
  const { gone, come } = changedPart(before, after);
  return (
    gone.length === come.length &&
    gone.every((old, index) =>
      shallowEqual(old, {
        ...come[index],
        checklist: old.checklist,
        updatedAt: old.updatedAt,
      }),
    )
  );
}

/**
 * The events for work that reads neither `checklist` nor `updatedAt`. Ticks
 * come in bursts, and this keeps its identity through them.
 */
export const selectEventsIgnoringTicks = createSelector(
  [(state: RootState) => state.events],
  lruMemoize((events: CountdownEvent[]) => events, sameButForChecklists),
  { memoize: lruMemoize, devModeChecks: { identityFunctionCheck: 'never' } },
);
