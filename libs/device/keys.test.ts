import { createKeyVault } from './keys';

const mockItems = new Map();
const mockSet = jest.fn();

// Only the native module is replaced, so the library's own code runs.
jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  TurboModuleRegistry: {
    getEnforcing: () => ({
      setGenericPasswordForOptions: (...args) => mockSet(...args),
      getGenericPasswordForOptions: async ({ service }) =>
        mockItems.get(service) ?? false,
      hasGenericPasswordForOptions: async ({ service }) =>
        mockItems.has(service),
      resetGenericPasswordForOptions: async ({ service }) =>
        mockItems.delete(service),
    }),
  },
}));

const keys = createKeyVault();

beforeEach(() => {
  mockItems.clear();
  mockSet.mockImplementation(async ({ service }, username, password) => {
    mockItems.set(service, { service, username, password });
    return { service, storage: 'keychain' };
  });
});

it('stores a key for this device only', async () => {
  await keys.set('gemini', 'first');
  expect(mockSet.mock.lastCall[0].accessible).toBe(
    'AccessibleWhenUnlockedThisDeviceOnly',
  );
  expect(await keys.get('gemini')).toBe('first');
  expect(await keys.has('gemini')).toBe(true);
});

it('keeps the providers’ keys apart', async () => {
  await keys.set('gemini', 'first');
  expect(await keys.get('openai')).toBeNull();
  await keys.set('openai', 'second');
  await keys.remove('gemini');
  expect([await keys.has('gemini'), await keys.get('openai')]).toEqual([
    false,
    'second',
  ]);
});

it('clears both', async () => {
  await keys.set('gemini', 'first');
  await keys.set('openai', 'second');
  await keys.clear();
  expect(mockItems.size).toBe(0);
});

it('rejects when the keychain declines', async () => {
  mockSet.mockResolvedValue(false);
  await expect(keys.set('openai', 'second')).rejects.toThrow('did not store');
});
