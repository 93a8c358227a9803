import type { ChatMessage } from './assistant';
import type { LanguageCode } from './settings';

/** All that a request may say about an event. */
export interface EventSummary {
  title: string;
  /** The current occurrence: `YYYY-MM-DD`, with `THH:mm` unless all day. */
  date: string;
  category: string | null;
  /** Present only when the user turned notes on for this request. */
  notes?: string;
}

/** What words such as "tomorrow" and "next Ramadan" are read against. */
export interface Today {
  /** `YYYY-MM-DDTHH:mm` */
  gregorian: string;
  /** `YYYY-MM-DD` */
  hijri: string;
  weekday: string;
  zone: string;
}

/** AAC in an MP4 container. `uri` and `base64` are the same bytes. */
export interface Recording {
  uri: string;
  base64: string;
  seconds: number;
}

export type DraftSource =
  | { text: string }
  | { audio: Recording }
  /** A JPEG without metadata. */
  | { photo: { base64: string } };

export type ChatTurn = Pick<ChatMessage, 'role' | 'text'>;

export interface InLanguage {
  language: LanguageCode;
}

export interface Dated extends InLanguage {
  today: Today;
}

interface Payloads {
  draft: Dated & { source: DraftSource };
  chat: Dated & {
    question: string;
    events: EventSummary[];
    history: ChatTurn[];
  };
  reminder: InLanguage & { event: EventSummary };
  gifts: InLanguage & { event: EventSummary };
  background: { prompt: string };
}

export type AiKind = keyof Payloads;

/** Everything of the user's that one call sends. The user sees it first. */
export type AiRequest<Kind extends AiKind = AiKind> = {
  [K in Kind]: { kind: K } & Payloads[K];
}[Kind];
