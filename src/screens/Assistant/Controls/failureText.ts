import type { TFunction } from 'i18next';
import type { AiFailure } from '../../../../libs/common/models/aiReply';
import { isUnreadable } from '../../../../libs/core/ai/error';

/** Null for the failures that are the user's own doing. */
export function failureText(t: TFunction, failure: AiFailure | null) {
  if (failure === null || failure === 'cancelled' || failure === 'noConsent') {
    return null;
  }
  if (failure === 'offline') {
    return t('ai.offline');
  }
  return t(`ai.failures.${isUnreadable(failure) ? 'unreadable' : failure}`);
}
