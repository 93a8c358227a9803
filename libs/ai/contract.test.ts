import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { geminiDialect } from '../../test/ai/geminiDialect';
import { installPhoneFetch, startLoopback } from '../../test/ai/loopback';
import { openAiDialect } from '../../test/ai/openAiDialect';
import {
  draftOf,
  language,
  REPLIES,
  REQUESTS,
  today,
} from '../../test/ai/requests';
import { DEFAULT_MODELS } from '../core/ai/models';
import { ask } from '../redux/ai/ask';
import { createBuiltInClient } from './builtIn';
import { createGeminiClient } from './gemini';
import { createOpenAiClient } from './openAi';
import { backgroundPrompt, INSTRUCTIONS } from './prompts';

const KEY = 'contract-test-key';
const MODELS = { text: 'my-text', speech: 'my-speech', image: 'my-image' };
const SOUND = Buffer.from([0, 0, 0, 28, 102, 116, 121, 112, 255, 254]);
const folder = mkdtempSync(join(tmpdir(), 'daymoon-ai-'));
const soundUrl = pathToFileURL(join(folder, 'voice.m4a'));
const voice = draftOf({
  audio: { uri: soundUrl.href, base64: SOUND.toString('base64'), seconds: 2 },
});

const CLIENTS = [
  {
    name: 'Gemini',
    create: url => createGeminiClient(url, KEY, MODELS),
    dialect: geminiDialect,
    models: MODELS,
    credentials: { 'x-goog-api-key': KEY },
  },
  {
    name: 'OpenAI',
    create: url => createOpenAiClient(url, KEY, MODELS),
    dialect: openAiDialect,
    models: MODELS,
    credentials: { authorization: `Bearer ${KEY}` },
  },
  {
    name: 'built-in',
    create: url => createBuiltInClient(`${url}/`),
    dialect: openAiDialect,
    models: DEFAULT_MODELS.openai,
    credentials: {},
    publishersOwn: ['badKey', 'billing', 'retiredModel'],
  },
];

/** What both providers take: Gemini's keywords, in OpenAI's strict form. */
function expectPortable(schema) {
  const {
    type,
    properties,
    required,
    additionalProperties,
    items,
    anyOf,
    ...rest
  } = schema;
  expect(['enum', 'minimum', 'maximum', 'minItems']).toEqual(
    expect.arrayContaining(Object.keys(rest)),
  );
  if ([type].flat().includes('object')) {
    expect(required).toEqual(Object.keys(properties));
    expect(additionalProperties).toBe(false);
  }
  [Object.values(properties ?? {}), items ?? [], anyOf ?? []]
    .flat()
    .forEach(expectPortable);
}

let server;
let restoreFetch;
const send = (client, request, { signal } = new AbortController()) =>
  ask(client, request, signal);

beforeAll(() => writeFileSync(soundUrl, SOUND));
afterAll(() => rmSync(folder, { recursive: true }));
beforeEach(async () => {
  server = await startLoopback();
  restoreFetch = installPhoneFetch(server.url);
});
afterEach(async () => {
  jest.useRealTimers();
  restoreFetch();
  await server.close();
});

describe.each(CLIENTS)('the $name client', subject => {
  const { create, dialect, models, credentials, publishersOwn = [] } = subject;
  const answer = reply => dialect.text(JSON.stringify(reply));
  const exchange = (request, reply) => {
    server.respond = () => reply;
    return send(create(server.url), request);
  };
  const arrival = () =>
    new Promise(resolve => {
      server.respond = request => {
        resolve(request);
        return 'hang';
      };
    });

  afterEach(() => {
    for (const { method, url, headers, body } of server.requests) {
      const { authorization, 'x-goog-api-key': googleKey, ...others } = headers;
      expect(method).toBe('POST');
      expect({ authorization, 'x-goog-api-key': googleKey }).toEqual(
        credentials,
      );
      expect(JSON.stringify([url, others, body])).not.toContain(KEY);
    }
  });

  it.each(['draft', 'chat', 'reminder', 'gifts'])(
    'sends a %s payload and nothing more, and reads the reply',
    async name => {
      const { kind, source, ...facts } = REQUESTS[name];
      expect(await exchange(REQUESTS[kind], answer(REPLIES[kind]))).toEqual(
        REPLIES[kind],
      );
      expect(server.requests).toHaveLength(1);
      const { model, instructions, schema, parts } = dialect.readTask(
        server.requests[0],
      );
      expect(model).toBe(models.text);
      expect(instructions).toBe(INSTRUCTIONS[kind]);
      expect(JSON.parse(parts[0])).toEqual(facts);
      expect(parts.slice(1)).toEqual(source ? [source.text] : []);
      expectPortable(schema);
    },
  );

  it('drafts from a photo', async () => {
    const request = draftOf({ photo: { base64: 'cGhvdG8=' } });
    expect(await exchange(request, answer(REPLIES.draft))).toEqual(
      REPLIES.draft,
    );
    expect(dialect.readTask(server.requests[0]).parts).toEqual([
      JSON.stringify({ language, today }),
      'data:image/jpeg;base64,cGhvdG8=',
    ]);
  });

  it('drafts from a recording', async () => {
    server.respond = ({ url }) =>
      url === '/audio/transcriptions'
        ? { body: { text: 'Iftar' } }
        : answer(REPLIES.draft);
    expect(await send(create(server.url), voice)).toEqual(REPLIES.draft);
    const task = dialect.readTask(server.requests.at(-1));
    if (dialect === geminiDialect) {
      expect(task.model).toBe(models.speech);
      expect(task.parts[1]).toBe(
        `data:audio/m4a;base64,${SOUND.toString('base64')}`,
      );
    } else {
      const { file, ...fields } = server.requests[0].body;
      expect(fields).toEqual({ model: models.speech, response_format: 'json' });
      expect(file.name).toBe('recording.m4a');
      expect(Buffer.from(await file.arrayBuffer())).toEqual(SOUND);
      expect(task.parts[1]).toBe('Iftar');
    }
  });

  it('generates a background', async () => {
    const reply = dialect.image(REPLIES.background.base64);
    expect(await exchange(REQUESTS.background, reply)).toEqual(
      REPLIES.background,
    );
    expect(dialect.readImageTask(server.requests[0])).toEqual({
      model: models.image,
      prompt: backgroundPrompt('Lanterns at dusk'),
    });
  });

  it.each([
    ['refused', dialect.refusedImage],
    ['invalid', dialect.noImage],
  ])('reports a picture that is %s', async (failure, reply) => {
    await expect(exchange(REQUESTS.background, reply)).rejects.toMatchObject({
      failure,
    });
  });

  it.each([
    ...dialect.failures(KEY),
    ['prose', 'invalid', dialect.text('Sure! Here it is.')],
    ['JSON of another shape', 'invalid', answer({ answer: 42 })],
    ['a blank answer', 'invalid', answer({ answer: ' ' })],
    ['an empty reply', 'invalid', { body: {} }],
    ['a Wi-Fi sign-in page', 'invalid', { body: '<html>' }],
    ['a gateway’s error page', 'unavailable', { status: 502, body: '<html>' }],
    ['a dropped connection', 'unreachable', 'drop'],
  ])('reports %s as %s, once, without the key', async (_, failure, reply) => {
    const error = await exchange(REQUESTS.chat, reply).catch(thrown => thrown);
    expect(error.failure).toBe(
      publishersOwn.includes(failure) ? 'unavailable' : failure,
    );
    expect(JSON.stringify([error, error.stack, error.cause])).not.toContain(
      KEY,
    );
    expect(server.requests).toHaveLength(1);
  });

  it('closes the connection when cancelled', async () => {
    const controller = new AbortController();
    const arrived = arrival();
    const call = send(create(server.url), REQUESTS.chat, controller);
    const { closed } = await arrived;
    controller.abort();
    await expect(call).rejects.toMatchObject({ failure: 'cancelled' });
    await closed;
  });

  it('closes the connection after a minute of silence', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const arrived = arrival();
    const call = send(create(server.url), REQUESTS.chat);
    const { closed } = await arrived;
    jest.advanceTimersByTime(60_000);
    await expect(call).rejects.toMatchObject({ failure: 'timeout' });
    await closed;
  });
});

it('tries Gemini’s fixed id when its alias is gone', async () => {
  server.respond = ({ url }) =>
    url.includes('latest')
      ? { status: 404, body: {} }
      : geminiDialect.text(JSON.stringify(REPLIES.chat));
  const client = createGeminiClient(server.url, KEY, DEFAULT_MODELS.gemini);
  expect(await send(client, REQUESTS.chat)).toEqual(REPLIES.chat);
  expect(server.requests).toHaveLength(2);
});

it.each([
  ['silence in a recording', ' ', 'invalid', 1],
  ['a connection lost after the upload', 'Iftar', 'unavailable', 2],
])('reports %s', async (_, text, failure, requests) => {
  server.respond = ({ url }) =>
    url === '/responses' ? 'drop' : { body: { text } };
  await expect(
    send(createBuiltInClient(server.url), voice),
  ).rejects.toMatchObject({ failure });
  expect(server.requests).toHaveLength(requests);
});
