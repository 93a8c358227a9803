import { useTransition } from 'react';
import type { Handle } from '../handle';
import { Section } from './controls';

export function SamplesSection({ dev }: { dev: Handle }) {
  const [loading, load] = useTransition();
  return (
    <Section title="Sample data">
      <div className="buttons">
        <button disabled={loading} onClick={() => load(dev.loadSamples)}>
          Load samples
        </button>
        <button disabled={loading} onClick={() => load(() => dev.fillTo())}>
          Load 10,000
        </button>
      </div>
    </Section>
  );
}
