const response = (content, rest = {}) => ({
  body: {
    id: 'resp_1',
    object: 'response',
    status: 'completed',
    incomplete_details: null,
    output: [
      {
        id: 'rs_1',
        type: 'reasoning',
        summary: [],
        content: [{ type: 'reasoning_text', text: 'Hmm.' }],
      },
      { id: 'msg_1', type: 'message', role: 'assistant', content },
    ],
    ...rest,
  },
});
const text = (value, rest?) =>
  response([{ type: 'output_text', text: value, annotations: [] }], rest);
const incomplete = reason =>
  text('{"ans', { status: 'incomplete', incomplete_details: { reason } });
const error = (status, type, code, message = 'It failed.') => ({
  status,
  body: { error: { message, type, code, param: null } },
});
const refuse = (status, code, message?) =>
  error(status, 'invalid_request_error', code, message);

/** OpenAI's requests and replies, as its SDK's types and its error guide give them. */
export const openAiDialect = {
  text,
  image: base64 => ({ body: { created: 1, data: [{ b64_json: base64 }] } }),
  refusedImage: refuse(400, 'moderation_blocked'),
  noImage: { body: { created: 1, data: [] } },

  /** Checks a request for JSON, and gives what it carries. */
  readTask({ url, body }) {
    expect(url).toBe('/responses');
    expect(body).toEqual({
      model: expect.any(String),
      instructions: expect.any(String),
      input: [{ role: 'user', content: expect.any(Array) }],
      text: {
        format: {
          type: 'json_schema',
          name: expect.stringMatching(/^[\w-]{1,64}$/),
          schema: expect.anything(),
          strict: true,
        },
      },
      max_output_tokens: expect.any(Number),
      store: false,
    });
    return {
      model: body.model,
      instructions: body.instructions,
      schema: body.text.format.schema,
      parts: body.input[0].content.map(
        part =>
          ({ input_text: part.text, input_image: part.image_url })[part.type],
      ),
    };
  },

  readImageTask({ url, body }) {
    expect(url).toBe('/images/generations');
    const { model, prompt, ...rest } = body;
    expect(rest).toEqual({
      size: '1536x1024',
      quality: 'medium',
      output_format: 'jpeg',
    });
    return { model, prompt };
  },

  failures: key => [
    ['a refusal', 'refused', response([{ type: 'refusal', refusal: 'No.' }])],
    ['a filtered reply', 'refused', incomplete('content_filter')],
    ['a cut-off reply', 'invalid', incomplete('max_output_tokens')],
    [
      'a bad key',
      'badKey',
      refuse(401, 'invalid_api_key', `Incorrect API key provided: ${key}`),
    ],
    [
      'a closed region',
      'region',
      refuse(403, 'unsupported_country_region_territory'),
    ],
    [
      'no credit',
      'billing',
      error(429, 'insufficient_quota', 'credit_balance_exhausted'),
    ],
    [
      'too many requests',
      'rateLimit',
      error(429, 'requests', 'rate_limit_exceeded'),
    ],
    ['a retired model', 'retiredModel', refuse(400, 'model_not_found')],
    ['a bad request', 'invalid', refuse(400, null)],
    ['an overload', 'unavailable', error(503, 'server_error', null)],
  ],
};
