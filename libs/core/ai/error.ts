import type { AiFailure } from '../../common/models/aiReply';

/** Carries no text of the provider's, which can quote the key. */
export class AiError extends Error {
  readonly failure: AiFailure;

  constructor(failure: AiFailure) {
    super(`The AI call failed: ${failure}`);
    this.failure = failure;
  }
}

export const failureOf = (error: unknown): AiFailure =>
  error instanceof AiError ? error.failure : 'invalid';

/** The three failures that the user sees as one. */
export const isUnreadable = (failure: AiFailure) =>
  failure === 'invalid' || failure === 'refused' || failure === 'timeout';
