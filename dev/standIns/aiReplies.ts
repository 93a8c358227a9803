import type { AiReply } from '../../libs/common/models/aiReply';
import type {
  AiKind,
  AiRequest,
  DraftSource,
} from '../../libs/common/models/aiRequest';
import { readSentence } from './aiSentence';

/** A 12 by 8 gradient, from dusk blue to orange. */
const GRADIENT_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAwAAAAICAIAAABChommAAAAN0lEQVR4nGM0MlrFyfwXP2J0sF5MWJGfyxzCimJ8pxJWlBXWR1hRRXw7YUVtGQ2EFU0prCSoCAAAYmVRMcZGYwAAAABJRU5ErkJggg==';

/** The stand-in can neither hear nor see. */
function sentenceOf(source: DraftSource) {
  if ('text' in source) {
    return source.text;
  }
  return 'audio' in source
    ? 'Dentist tomorrow at 9:30am'
    : 'Garden party July 3 at 6pm';
}

function nextEvents({ events, today }: AiRequest<'chat'>) {
  const next = events
    .filter(({ date }) => date >= today.gregorian.slice(0, date.length))
    .slice(0, 3)
    .map(({ title, date }) => `${title} (${date.slice(0, 10)})`);
  return next.length ? `next up: ${next.join(', ')}.` : 'nothing is coming up.';
}

/** Every answer in words says that it is a stand-in's. */
export function cannedReply(request: AiRequest): AiReply<AiKind> {
  switch (request.kind) {
    case 'draft':
      return {
        ...readSentence(sentenceOf(request.source), request.today),
        notes: 'Drafted by the preview’s stand-in, not by an AI.',
      };
    case 'chat':
      return { answer: `Stand-in answer, ${nextEvents(request)}` };
    case 'reminder':
      return { message: `Stand-in message: ${request.event.title} is near.` };
    case 'gifts':
      return {
        ideas: ['a framed photo', 'a good book', 'dinner for two'].map(
          idea => `Stand-in idea: ${idea}`,
        ),
      };
    case 'background':
      return { base64: GRADIENT_PNG, mimeType: 'image/png' };
  }
}
