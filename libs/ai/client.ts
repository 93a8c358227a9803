import { z } from 'zod';
import { REPLY_SCHEMAS } from '../common/models/aiReply';
import type { DraftSource } from '../common/models/aiRequest';
import type { AiClient } from '../common/services/ai';
import { backgroundPrompt, INSTRUCTIONS } from './prompts';

export interface JsonTask {
  name: string;
  instructions: string;
  input: DraftSource[];
  schema: Record<string, unknown>;
}

/** The two things that a provider is asked for. */
export interface Protocol {
  json(task: JsonTask, signal: AbortSignal): Promise<unknown>;
  image(prompt: string, signal: AbortSignal): Promise<unknown>;
}

/** Leaves out the keywords that Gemini lacks. zod still checks them in the reply. */
function jsonSchemaOf(schema: z.ZodType) {
  const jsonSchema = z.toJSONSchema(schema, {
    override({ jsonSchema: node }) {
      delete node.pattern;
      delete node.minLength;
    },
  });
  delete jsonSchema.$schema;
  return jsonSchema;
}

export function createClient(protocol: Protocol): AiClient {
  const json = (
    name: keyof typeof INSTRUCTIONS,
    facts: object,
    signal: AbortSignal,
    ...sources: DraftSource[]
  ) =>
    protocol.json(
      {
        name,
        instructions: INSTRUCTIONS[name],
        input: [{ text: JSON.stringify(facts) }, ...sources],
        schema: jsonSchemaOf(REPLY_SCHEMAS[name]),
      },
      signal,
    );

  return {
    draftEvent: (source, { signal, ...facts }) =>
      json('draft', facts, signal, source),
    chat: (question, events, { signal, ...facts }) =>
      json('chat', { ...facts, events, question }, signal),
    reminderMessage: (event, { signal, ...facts }) =>
      json('reminder', { ...facts, event }, signal),
    giftIdeas: (event, { signal, ...facts }) =>
      json('gifts', { ...facts, event }, signal),
    cardBackground: (prompt, { signal }) =>
      protocol.image(backgroundPrompt(prompt), signal),
  };
}
