import type { Handle } from '../handle';
import { Choice, Section, Toggle, useObserved } from './controls';

const PLATFORMS = ['android', 'ios'] as const;

export function PhoneSection({ dev }: { dev: Handle }) {
  const { system, images } = dev.services;
  const { settingsOpened } = useObserved(system.requests);
  return (
    <Section title="Phone">
      <Choice
        label="Platform"
        options={PLATFORMS}
        value={useObserved(system.overrides).platform}
        onChange={platform => {
          system.platform = platform;
        }}
      />
      <Toggle
        label="Photos allowed"
        checked={useObserved(images.allowed)}
        onChange={images.allowed.set}
      />
      <div className="buttons">
        <button
          onClick={() => {
            system.background();
            system.resume();
          }}
        >
          Switch away and return
        </button>
        <button onClick={() => dev.settle().then(() => location.reload())}>
          Restart
        </button>
      </div>
      {settingsOpened > 0 && (
        <p className="hint">
          The app opened its page in the system’s settings ({settingsOpened}×).
        </p>
      )}
    </Section>
  );
}
