import { TurboModuleRegistry } from 'react-native';

/** The library's own JavaScript runs, over a stand-in for its native module. */
function adapterOver(native) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(native);
  return require('./storage').createStorage();
}

const rows = new Map();
const native = {
  getKeys: jest.fn(async () => [...rows.keys()]),
  // SQLite answers in an order of its own, and has no row for a missing key.
  getValues: jest.fn(async (_, keys) =>
    [...rows]
      .filter(([key]) => keys.includes(key))
      .map(([key, value]) => ({ key, value })),
  ),
  setValues: jest.fn(async (_, entries) =>
    entries.forEach(({ key, value }) => rows.set(key, value)),
  ),
  removeValues: jest.fn(async (_, keys) =>
    keys.forEach(key => rows.delete(key)),
  ),
};
const storage = adapterOver(native);

test('values go to the named database and come back in the order asked', async () => {
  await storage.set('a', '1');
  await storage.setMany([
    ['b', '2'],
    ['c', '3'],
  ]);
  await storage.remove(['b']);

  expect(native.setValues).toHaveBeenCalledWith('daymoon', [
    { key: 'a', value: '1' },
  ]);
  expect(await storage.getMany(['c', 'b', 'a'])).toEqual(['3', null, '1']);
  expect([await storage.get('a'), await storage.get('b')]).toEqual(['1', null]);
  expect(await storage.keys()).toEqual(['a', 'c']);
});

test('a native failure rejects, and never reads as an empty value', async () => {
  native.getValues.mockRejectedValueOnce(new Error('Row too big'));
  await expect(storage.get('a')).rejects.toThrow('Row too big');
});
