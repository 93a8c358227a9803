import type {
  ChatTurn,
  Dated,
  DraftSource,
  EventSummary,
  InLanguage,
} from '../models/aiRequest';
import type { KeyedProvider, Models } from '../models/assistant';
import type { Unsubscribe } from './system';

export interface Cancellable {
  signal: AbortSignal;
}

/**
 * Each method resolves to the model's JSON, or rejects with an `AiError`. Only
 * `ask` calls them: it times the call out and checks the JSON.
 */
export interface AiClient {
  draftEvent(source: DraftSource, call: Dated & Cancellable): Promise<unknown>;
  chat(
    question: string,
    summaries: EventSummary[],
    call: Dated & Cancellable & { history: ChatTurn[] },
  ): Promise<unknown>;
  reminderMessage(
    event: EventSummary,
    call: InLanguage & Cancellable,
  ): Promise<unknown>;
  giftIdeas(
    event: EventSummary,
    call: InLanguage & Cancellable,
  ): Promise<unknown>;
  cardBackground(prompt: string, call: Cancellable): Promise<unknown>;
}

export interface AiClients {
  /** Null in a build whose publisher set no address for it. */
  builtIn(): AiClient | null;
  withKey(provider: KeyedProvider, key: string, models: Models): AiClient;
}

/** Each provider has its own slot, so that a key cannot go to the other. */
export interface KeyVault {
  has(provider: KeyedProvider): Promise<boolean>;
  get(provider: KeyedProvider): Promise<string | null>;
  set(provider: KeyedProvider, key: string): Promise<void>;
  remove(provider: KeyedProvider): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  /** Reports the present state, then each change. It contacts nobody. */
  watch(listener: (online: boolean) => void): Unsubscribe;
}

export interface Recorder {
  requestPermission(): Promise<boolean>;
  /** Records mono AAC into an `.m4a` file, whose folder must exist. */
  start(path: string): Promise<void>;
  stop(): Promise<void>;
}
