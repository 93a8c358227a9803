import { shallowEqual } from 'react-redux';
import type { Alarm } from '../../common/models/alarms';
import type { Services } from '../../common/services/services';
import { reconcileAlarms } from '../../core/reminders/reconcile';
import {
  notificationLabels,
  notificationWording,
} from '../../localization/notifications';
import { selectAt, selectLocale } from '../selectors/context';
import { selectEventsIgnoringTicks } from '../selectors/events';
import { snoozesKept } from '../slices/alarms';
import { alarmsChecked } from '../slices/permissions';
import { readNotificationPermissions } from '../thunks/notifications';
import type { Listener } from '../types';

async function arm(
  { reminders, system }: Services,
  alarm: Alarm,
  listed: Alarm | undefined,
) {
  const { eventId, reminderId, fireAt, message, ...details } = alarm;
  let id: string | null = null;
  try {
    id = await reminders.schedule(
      eventId,
      reminderId,
      fireAt,
      message,
      details,
    );
  } catch (error) {
    if (fireAt > system.now()) {
      console.warn('A reminder was not armed and will be tried again.', error);
    } else if (listed?.fireAt !== fireAt) {
      // Its time came while the others were being armed.
      await reminders.show(alarm);
    }
  }
  const isStale =
    listed && (listed.basis !== alarm.basis || listed.fireAt !== fireAt);
  if (id === null && isStale) {
    await reminders.cancel(alarm.id);
  }
}

/** For a call whose failure must keep no reminder from being armed. */
function carryOn(error: unknown): undefined {
  console.warn('A call to the notification system failed.', error);
}

async function inTurn<Item>(
  items: Item[],
  call: (item: Item) => Promise<void>,
) {
  for (const item of items) {
    await call(item).catch(carryOn);
  }
}

export const remindersListener: Listener = {
  inputs: state => [
    selectEventsIgnoringTicks(state),
    state.alarms.snoozes,
    state.settings.hijriShift,
    selectLocale(state),
  ],

  async run(dispatch, getState, { services }) {
    const { reminders, system } = services;
    const before = getState().permissions;
    dispatch(alarmsChecked());
    await reminders
      .setLabels(notificationLabels(selectLocale(getState())))
      .catch(carryOn);
    await dispatch(readNotificationPermissions()).catch(carryOn);

    // In this order, an alarm that rings meanwhile is neither lost nor doubled.
    const pending = await reminders.pending();
    const shown = (await reminders.shown().catch(carryOn)) ?? [];
    const state = getState();
    const { snoozes } = state.alarms;
    const outcome = reconcileAlarms(
      { events: state.events, snoozes, pending, shown },
      selectAt(state, system.now()),
      notificationWording(selectLocale(state)),
    );
    if (
      outcome.snoozes.length !== snoozes.length ||
      outcome.snoozes.some((ring, index) => !shallowEqual(ring, snoozes[index]))
    ) {
      dispatch(snoozesKept(outcome.snoozes));
    }

    const armAll =
      before.alarmsInDoubt ||
      before.exactAlarms !== state.permissions.exactAlarms;
    // Cancelling comes first, to free the slots.
    await inTurn(outcome.cancel, id => reminders.cancel(id));
    await inTurn(outcome.dismiss, id => reminders.dismiss(id));
    await inTurn(outcome.missed, alarm => reminders.show(alarm));
    await inTurn(outcome.wanted, async alarm => {
      const listed = pending.find(({ id }) => id === alarm.id);
      if (armAll || !shallowEqual(listed, alarm)) {
        await arm(services, alarm, listed);
      }
    });
  },
};
