import type {
  CalendarEntry,
  PhoneCalendar,
} from '../../libs/common/services/phoneCalendar';
import { createRemembered, type Memory } from './observable';

interface Controls {
  permission: 'granted' | 'denied' | 'unasked';
  /** What the user says when the app asks. */
  answer: 'granted' | 'denied';
  writable: boolean;
}

interface Calendar extends Controls {
  entries: (CalendarEntry & { id: string })[];
  lastId: number;
}

export function createCalendarStandIn(memory?: Memory) {
  const state = createRemembered<Calendar>(memory, 'dev.calendar', {
    permission: 'unasked',
    answer: 'granted',
    writable: true,
    entries: [],
    lastId: 0,
  });
  const change = (changes: Partial<Calendar>) =>
    state.set({ ...state.get(), ...changes });

  function readable() {
    if (state.get().permission !== 'granted') {
      throw new Error('The app may not use the calendar.');
    }
    return state.get().entries;
  }

  function writable() {
    if (!state.get().writable) {
      throw new Error('No calendar can be written to.');
    }
    return readable();
  }

  const marked = (mark: string) =>
    readable().filter(({ notes }) => notes.includes(mark));

  const service: PhoneCalendar = {
    hasPermission: async () => state.get().permission === 'granted',
    async requestPermission() {
      const { permission, answer } = state.get();
      change({ permission: permission === 'unasked' ? answer : permission });
      return state.get().permission === 'granted';
    },
    holds: async (id, mark) => marked(mark).some(entry => entry.id === id),
    search: async (mark, day) =>
      marked(mark)
        .filter(entry => Math.abs(entry.day - day) <= 1)
        .map(({ id }) => id),
    async create(entry) {
      const lastId = state.get().lastId + 1;
      const id = String(lastId);
      change({ lastId, entries: [...writable(), { ...entry, id }] });
      return id;
    },
    async update(id, entry) {
      const entries = writable();
      const old = entries.find(item => item.id === id);
      if (old?.repeat !== 'none' || entry.repeat !== 'none') {
        return false;
      }
      change({
        entries: entries.map(item => (item === old ? { ...entry, id } : item)),
      });
      return true;
    },
    remove: async id =>
      change({ entries: writable().filter(entry => entry.id !== id) }),
  };

  return {
    ...service,
    state,
    set: (controls: Partial<Controls>) => change(controls),
    entries: () => state.get().entries,
    /** As the user would in the phone's own calendar app. */
    removeOutside: (id: string) =>
      change({ entries: state.get().entries.filter(entry => entry.id !== id) }),
  };
}

export type CalendarStandIn = ReturnType<typeof createCalendarStandIn>;
