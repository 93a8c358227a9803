import { builtInUrl } from '../../ai.config.json';
import { createAiClients } from './clients';

const models = { text: 'a', speech: 'b', image: 'c' };
const clients = createAiClients('https://relay.example/v1');

afterEach(() => jest.restoreAllMocks());

it.each([
  [
    'https://api.openai.com/v1/images/generations',
    clients.withKey('openai', 'k1', models),
    { Authorization: 'Bearer k1' },
  ],
  [
    'https://generativelanguage.googleapis.com/v1beta/models/c:generateContent',
    clients.withKey('gemini', 'k2', models),
    { 'x-goog-api-key': 'k2' },
  ],
  ['https://relay.example/v1/images/generations', clients.builtIn(), {}],
])(
  'addresses %s with its own key alone, and no cookies',
  async (url, client, credentials) => {
    const fetch = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new TypeError());
    await expect(
      client.cardBackground('Sea', new AbortController()),
    ).rejects.toMatchObject({ failure: 'unreachable' });
    expect(fetch).toHaveBeenCalledWith(
      url,
      expect.objectContaining({
        credentials: 'omit',
        headers: { ...credentials, 'Content-Type': 'application/json' },
      }),
    );
  },
);

it('has no built-in client without an address', () => {
  expect(createAiClients(null).builtIn()).toBeNull();
});

it('is built with no address, or an https one that holds no credentials', () => {
  expect(String(builtInUrl)).toMatch(/^(null|https:\/\/[^\s@?#]+)$/);
});
