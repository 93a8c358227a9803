import { AI_OUTCOMES, type AiStandIn } from '../standIns/ai';
import type { NetworkStandIn } from '../standIns/network';
import type { RecorderStandIn } from '../standIns/recorder';
import { Choice, Section, Toggle, useObserved } from './controls';

interface Props {
  ai: AiStandIn;
  network: NetworkStandIn;
  recorder: RecorderStandIn;
}

export function AiSection({ ai, network, recorder }: Props) {
  const calls = useObserved(ai.calls);
  return (
    <Section title="AI stand-in">
      <p className="hint">
        Its answers are a stand-in’s, and it contacts nobody. It reads simple
        English such as “Sam’s wedding June 14 at 4pm”, and accepts any key.
      </p>
      <Choice
        label="Replies with"
        options={AI_OUTCOMES}
        value={useObserved(ai.outcome)}
        onChange={ai.outcome.set}
      />
      <Toggle
        label="Connected"
        checked={useObserved(network.online)}
        onChange={network.online.set}
      />
      <Toggle
        label="Microphone allowed"
        checked={useObserved(recorder.allowed)}
        onChange={recorder.allowed.set}
      />
      <Toggle
        label="Build has a free tier"
        checked={useObserved(ai.hasBuiltIn)}
        onChange={ai.hasBuiltIn.set}
      />
      <ul>
        {calls.map(({ provider, request, aborted }, index) => (
          <li key={index}>
            {request.kind} <small>{aborted ? 'aborted' : provider}</small>
          </li>
        ))}
      </ul>
    </Section>
  );
}
