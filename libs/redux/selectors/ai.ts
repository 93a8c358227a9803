import { blockOf } from '../../core/ai/gate';
import type { At } from '../../core/calendar/zone';
import type { RootState } from '../root';

export const selectAiBlock = (
  { settings, aiStatus, assistant }: RootState,
  at: At,
) =>
  blockOf(
    {
      consent: settings.aiConsent,
      provider: settings.aiProvider,
      ready: aiStatus.ready[settings.aiProvider],
      online: aiStatus.online,
      usage: assistant.usage,
    },
    at,
  );
