import { DAY, HOUR, MINUTE } from '../../libs/core/calendar/days';
import { resolveWall } from '../../libs/core/calendar/zone';
import type { SystemStandIn } from '../standIns/system';
import { Choice, Section, Toggle, useObserved } from './controls';
import { useWallClock } from './useWallClock';

const STEPS = {
  '−1 d': -DAY,
  '+1 min': MINUTE,
  '+5 min': 5 * MINUTE,
  '+1 h': HOUR,
  '+1 d': DAY,
};
const ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')];

export function ClockSection({ system }: { system: SystemStandIn }) {
  useObserved(system.overrides);
  const wall = useWallClock(system);
  const { zone, uses24Hour } = system.region();

  function jump(form: FormData) {
    system.setClock(resolveWall(Date.parse(`${form.get('wall')}Z`), zone));
  }

  return (
    <Section title="Clock">
      <time className="clock">{wall.replace('T', ' ')}</time>
      <div className="buttons">
        {Object.entries(STEPS).map(([label, step]) => (
          <button key={label} onClick={() => system.advance(step)}>
            {label}
          </button>
        ))}
      </div>
      <form className="buttons" action={jump}>
        <input
          type="datetime-local"
          name="wall"
          aria-label="Moment to jump to"
          min="1970-01-02T00:00"
          max="2150-12-31T23:59"
          required
        />
        <button>Jump</button>
      </form>
      <Choice
        label="Zone"
        options={ZONES.includes(zone) ? ZONES : [zone, ...ZONES]}
        value={zone}
        onChange={name => system.setRegion({ zone: name })}
      />
      <Toggle
        label="24-hour clock"
        checked={uses24Hour}
        onChange={on => system.setRegion({ uses24Hour: on })}
      />
      <Toggle
        label="Stopped"
        checked={system.isStopped()}
        onChange={stopped => system.setClock(system.now(), stopped)}
      />
      <button onClick={system.reset}>Follow the browser</button>
    </Section>
  );
}
