import { LIMITS } from '../../common/limits';
import { readLayout } from './layout';

const entry = (path, size = 1) => ({
  path,
  size,
  isDirectory: path.endsWith('/'),
});
const many = (folder, length) =>
  Array.from({ length }, (_, index) => entry(`${folder}/${index}.jpg`));
const json = entry('events.json');

test('takes the outermost events.json, and only the photos beside it', () => {
  const layout = readLayout(
    [
      'a/old/events.json',
      'a/events.json',
      'a/images/',
      'a/images/1.jpg',
      'a/images/deep/2.jpg',
      'images/3.jpg',
    ].map(path => entry(path)),
  );
  expect(layout.json.path).toBe('a/events.json');
  expect(['1.jpg', '2.jpg', '3.jpg'].filter(layout.findPhoto)).toEqual([
    '1.jpg',
  ]);
});

test('finds a photo whose name macOS decomposed', () => {
  const photo = entry('images/cafe\u0301.jpg');
  expect(readLayout([json, photo]).findPhoto('caf\u00e9.jpg')).toBe(photo);
});

test('allows each limit itself, and does not count what macOS adds', () => {
  const photos = many('images', LIMITS.backupEntries - 2);
  const rest = LIMITS.backupBytes - LIMITS.backupJsonBytes;
  const layout = readLayout([
    entry('events.json', LIMITS.backupJsonBytes),
    entry('images/large.jpg', rest - photos.length),
    ...photos,
    ...many('__MACOSX/images', 5),
  ]);
  expect(layout.photoBytes).toBe(rest);
});

test.each([
  ['notBackup', []],
  ['notBackup', [entry('../events.json'), entry('my-events.json')]],
  ['severalBackups', [entry('a/events.json'), entry('b/events.json')]],
  ['backupEntries', [json, ...many('images', LIMITS.backupEntries)]],
  ['backupBytes', [json, entry('images/a.jpg', LIMITS.backupBytes)]],
  ['backupJsonBytes', [entry('events.json', LIMITS.backupJsonBytes + 1)]],
])('refuses with %s', (cause, index) => {
  expect(() => readLayout(index)).toThrow(cause);
});
