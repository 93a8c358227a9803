import type { z } from 'zod';
import type { AiFailure } from '../common/models/aiReply';
import { AiError } from '../core/ai/error';

export interface Endpoint {
  baseUrl: string;
  headers: Record<string, string>;
  /** Reads an error reply. `body` is undefined when it is not JSON. */
  failureOf(status: number, body: unknown): AiFailure;
}

/** Undefined, which no reply's schema accepts, when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function post<Reply>(
  endpoint: Endpoint,
  path: string,
  body: object,
  schema: z.ZodType<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  const failAs = (failure: AiFailure) => (): never => {
    throw new AiError(signal.aborted ? 'cancelled' : failure);
  };
  const response = await fetch(endpoint.baseUrl + path, {
    method: 'POST',
    // A cookie would let the service link one phone's requests together.
    credentials: 'omit',
    signal,
    ...(body instanceof FormData
      ? { headers: endpoint.headers, body }
      : {
          headers: { ...endpoint.headers, 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        }),
  }).catch(failAs('unreachable'));
  const json = parseJson(await response.text().catch(failAs('unavailable')));
  if (!response.ok) {
    throw new AiError(endpoint.failureOf(response.status, json));
  }
  return schema.safeParse(json).data ?? failAs('invalid')();
}
