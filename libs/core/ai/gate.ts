import { LIMITS } from '../../common/limits';
import type { AiBlock } from '../../common/models/aiReply';
import type { AiUsage } from '../../common/models/assistant';
import type { AiProvider } from '../../common/models/settings';
import { dateText } from '../calendar/wallText';
import { type At, todayOf } from '../calendar/zone';

export interface GateFacts {
  consent: boolean;
  provider: AiProvider;
  /** The provider has its key or, if built in, its address. */
  ready: boolean;
  online: boolean;
  usage: AiUsage;
}

/** The local date that a request is counted under. */
export const usageDate = (at: At) => dateText(todayOf(at));

export function freeRequestsLeft(usage: AiUsage, at: At) {
  const used = usage?.date === usageDate(at) ? usage.count : 0;
  return Math.max(0, LIMITS.freeAiRequests - used);
}

/** Why no call may be made now, or null when one may. */
export function blockOf(facts: GateFacts, at: At): AiBlock | null {
  const free = facts.provider === 'builtin';
  if (!facts.consent) {
    return 'noConsent';
  }
  if (!facts.online) {
    return 'offline';
  }
  if (!facts.ready) {
    return free ? 'noService' : 'noKey';
  }
  return free && freeRequestsLeft(facts.usage, at) === 0 ? 'limit' : null;
}

/** Whether adding a key of one's own would lift the block. */
export const wantsOwnKey = (block: AiBlock | null) =>
  block === 'limit' || block === 'noKey' || block === 'noService';
