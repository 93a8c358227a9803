import { DAY, ringsBetween, textOf } from './naiveRings';

const SLOTS = 50;

const nameOf = ({ reminderId, occurrence }) =>
  `${reminderId} for ${textOf(occurrence)}`;
const lineOf = ({ name, title, at }) =>
  `${new Date(at).toISOString()} ${title}: ${name}`;

/** What the user may expect to hear, given what the app last had time to arm. */
export function createRingModel({ system, reminders }) {
  /** More than one while it is unknown how far a replan got. */
  let plans = [];
  const heard = new Set();
  /** Those whose time lies ahead again, after a journey west or a clock set back. */
  const repeatable = new Set();
  let counted = 0;
  let lastHeardAt = 0;

  const planFor = events => ({
    events,
    slots: SLOTS,
    zone: system.region().zone,
    from: system.now(),
  });

  /** Of those that tie for the last slot, any may have it. */
  function covered({ events, zone, from, slots }, until) {
    const rings = ringsBetween(events, zone, from, until);
    return {
      must: rings.filter(({ at }) => at < (rings[slots]?.at ?? Infinity)),
      may: rings.filter(({ at }) => at <= (rings[slots - 1]?.at ?? Infinity)),
    };
  }

  function owed(until) {
    const [first = [], ...others] = plans.map(
      plan => covered(plan, until).must,
    );
    const lines = others.map(rings => new Set(rings.map(lineOf)));
    return first.filter(ring => lines.every(set => set.has(lineOf(ring))));
  }

  /** What rang since this was last asked. None of it may have rung before. */
  function listen() {
    const rings = reminders.rung
      .slice(counted)
      .map(({ alarm, title, rungAt }) => ({
        name: nameOf(alarm),
        title,
        at: rungAt,
      }));
    counted += rings.length;
    const twice = rings.filter(({ name, at }) => {
      const again = heard.has(name) && !repeatable.delete(name);
      heard.add(name);
      lastHeardAt = Math.max(lastHeardAt, at);
      return again;
    });
    expect({ twice }).toEqual({ twice: [] });
    return rings;
  }

  return {
    listen,
    mayHaveArmed(events) {
      const plan = planFor(events);
      plans.push(plan);
      ringsBetween(events, plan.zone, plan.from, lastHeardAt + DAY)
        .filter(({ name }) => heard.has(name))
        .forEach(({ name }) => repeatable.add(name));
    },
    hasArmed(events) {
      const allowed = reminders.state.get().permission === 'granted';
      plans = allowed ? [planFor(events)] : [...plans, planFor({})];
    },
    /** Checks all that rang between `from` and now. */
    checkSince(from: number) {
      const now = system.now();
      const allowed = reminders.state.get().permission === 'granted';
      const due = owed(now).filter(
        ({ name, at }) => allowed && at > from && !heard.has(name),
      );
      const may = new Set(
        plans.flatMap(plan => covered(plan, now).may.map(lineOf)),
      );
      const rang = listen().map(lineOf);
      expect({
        silent: due.map(lineOf).filter(line => !rang.includes(line)),
        unwanted: rang.filter(line => !may.has(line)),
      }).toEqual({ silent: [], unwanted: [] });
    },
    /** The same, for an app that could replan after each ring. */
    checkAllSince(from: number, events) {
      const armed = plans;
      plans = [{ ...planFor(events), from, slots: Infinity }];
      this.checkSince(from);
      plans = armed;
    },
    /** Rings that a move to `zone` carries into the past, which must then ring at once. */
    overtakenIn(zone: string, events) {
      const now = system.now();
      const past = ringsBetween(events, zone, now - DAY, now).map(
        ({ name }) => name,
      );
      const names = owed(now + DAY)
        .filter(({ name, at }) => at > now && past.includes(name))
        .map(({ name }) => name);
      return () => names.filter(name => !heard.has(name));
    },
  };
}
