const candidate = (parts, finishReason = 'STOP') => ({
  body: {
    candidates: [{ content: { role: 'model', parts }, finishReason, index: 0 }],
  },
});
const stopped = finishReason => ({ body: { candidates: [{ finishReason }] } });
const error = (code, status, message, details?) => ({
  status: code,
  body: { error: { code, message, status, details } },
});
const jpeg = data => ({ inlineData: { mimeType: 'image/jpeg', data } });
const modelOf = url => /^\/models\/([^/?]+):generateContent$/.exec(url)[1];

/** Gemini's requests and replies, as its SDK's types and reported errors give them. */
export const geminiDialect = {
  text: value =>
    candidate([
      { text: 'Hmm.', thought: true },
      { text: value.slice(0, 5) },
      { text: value.slice(5) },
    ]),
  image: base64 =>
    candidate([
      { ...jpeg('c2tldGNo'), thought: true },
      { text: 'Here.' },
      jpeg(base64),
    ]),
  refusedImage: stopped('IMAGE_SAFETY'),
  noImage: candidate([{ text: 'What kind of picture?' }]),

  /** Checks a request for JSON, and gives what it carries. */
  readTask({ url, body }) {
    expect(body).toEqual({
      systemInstruction: { parts: [{ text: expect.any(String) }] },
      contents: [{ role: 'user', parts: expect.any(Array) }],
      generationConfig: {
        responseMimeType: 'application/json',
        responseJsonSchema: expect.anything(),
      },
      store: false,
    });
    return {
      model: modelOf(url),
      instructions: body.systemInstruction.parts[0].text,
      schema: body.generationConfig.responseJsonSchema,
      parts: body.contents[0].parts.map(
        ({ text, inlineData }) =>
          text ?? `data:${inlineData.mimeType};base64,${inlineData.data}`,
      ),
    };
  },

  readImageTask({ url, body }) {
    expect(body).toEqual({
      contents: [{ role: 'user', parts: [{ text: expect.any(String) }] }],
      generationConfig: {
        responseModalities: ['IMAGE'],
        imageConfig: { aspectRatio: '3:2' },
      },
      store: false,
    });
    return { model: modelOf(url), prompt: body.contents[0].parts[0].text };
  },

  failures: key => [
    [
      'a blocked prompt',
      'refused',
      { body: { promptFeedback: { blockReason: 'SAFETY' } } },
    ],
    ['a blocked reply', 'refused', stopped('PROHIBITED_CONTENT')],
    [
      'a cut-off reply',
      'invalid',
      candidate([{ text: '{"ans' }], 'MAX_TOKENS'),
    ],
    [
      'a bad key',
      'badKey',
      error(400, 'INVALID_ARGUMENT', 'API key not valid.', [
        { reason: 'API_KEY_INVALID' },
        { locale: 'en-US' },
      ]),
    ],
    [
      'a suspended key',
      'badKey',
      error(
        403,
        'PERMISSION_DENIED',
        `Consumer 'api_key:${key}' has been suspended.`,
      ),
    ],
    [
      'a closed region',
      'region',
      error(
        400,
        'FAILED_PRECONDITION',
        'User location is not supported for the API use.',
      ),
    ],
    [
      'a paid-only region',
      'billing',
      error(
        400,
        'FAILED_PRECONDITION',
        'Please enable billing on your project.',
      ),
    ],
    [
      'a paid-only model',
      'billing',
      error(
        429,
        'RESOURCE_EXHAUSTED',
        'Quota exceeded for metric: free_tier_requests, limit: 0',
      ),
    ],
    [
      'a spent quota',
      'rateLimit',
      error(
        429,
        'RESOURCE_EXHAUSTED',
        'Check your plan and billing details. Quota exceeded, limit: 20',
      ),
    ],
    [
      'a retired model',
      'retiredModel',
      error(404, 'NOT_FOUND', 'The model is not found.'),
    ],
    ['a bad request', 'invalid', error(400, 'INVALID_ARGUMENT', 'Bad input.')],
    [
      'an overload',
      'unavailable',
      error(503, 'UNAVAILABLE', 'The model is overloaded.'),
    ],
  ],
};
