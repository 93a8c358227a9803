import { aPhone } from '../../../test/backup/phone';
import { aBackup } from '../../../test/backup/zips';
import { anEvent, anId } from '../../../test/support/records';
import { createTestServices } from '../../../test/support/services';

const STEPS = {
  files: [
    'exists',
    'list',
    'size',
    'hash',
    'freeSpace',
    'makeDir',
    'read',
    'write',
    'copy',
    'move',
    'remove',
    'putBytes',
  ],
  archiver: ['zip', 'list', 'unzip'],
  documents: ['pick'],
  share: ['shareFile'],
  storage: ['set', 'setMany', 'remove'],
};

const [same, changed, gone] = ['same', 'changed', 'gone'].map(title =>
  anEvent({ title, backgroundUri: `${title}.jpg` }),
);
const backup = aBackup(
  {
    events: [
      same,
      { ...changed, updatedAt: '2027-02-01T00:00:00.000Z' },
      anEvent({ title: 'added', backgroundUri: 'added.jpg' }),
    ],
    categories: [{ id: anId(), name: 'Work', color: '#000', builtIn: false }],
    preferences: { theme: 'night' },
  },
  { 'same.jpg': 'same', 'changed.jpg': 'after', 'added.jpg': 'added' },
);

const usedPhone = () =>
  aPhone(
    { events: [same, changed, gone] },
    { 'same.jpg': 'same', 'changed.jpg': 'before', 'gone.jpg': 'gone' },
  );

/** What the user has: each event with its photo's bytes, whatever the file is called. */
function seen({ contents }) {
  const { events, photos, ...rest } = contents();
  return {
    ...rest,
    events: events.map(event => ({
      ...event,
      backgroundUri: photos[event.backgroundUri],
    })),
  };
}

/** Runs `job` with `around` wrapped round every call to the outside. */
async function atEveryStep(phone, job, around) {
  let step = 0;
  const spies = Object.entries(STEPS).flatMap(([name, methods]) =>
    methods.map(method => {
      const real = phone.services[name][method];
      return jest
        .spyOn(phone.services[name], method)
        .mockImplementation((...args) => around(() => real(...args), step++));
    }),
  );
  const result = await job(phone);
  spies.forEach(spy => spy.mockRestore());
  return { result, steps: step };
}

/** Another phone with the same bytes on it, which is what a kill leaves. */
async function copyOf({ services: { files, storage } }) {
  const services = createTestServices();
  await Promise.all(
    files
      .paths()
      .map(path => services.files.putBytes(path, files.getBytes(path))),
  );
  await services.storage.setMany(Object.entries(await storage.dump()));
  return { services };
}

beforeEach(() => {
  // A listener that meets one of the faults says so.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each([
  [
    'a replace',
    phone => phone.importFile(backup, 'replace'),
    ['same', 'after', 'added'],
  ],
  [
    'a merge',
    phone => phone.importFile(backup, 'merge'),
    ['same', 'after', 'gone', 'added'],
  ],
  ['an export', phone => phone.exportAll(), ['same', 'before', 'gone']],
])('%s', (_, job, photosAfter) => {
  let before, after, steps;

  beforeAll(async () => {
    const phone = await usedPhone();
    before = seen(phone);
    ({ steps } = await atEveryStep(phone, job, call => call()));
    after = seen(phone);
  });

  test('never reads a photo into memory', async () => {
    const phone = await usedPhone();
    const read = jest.spyOn(phone.services.files, 'read');
    await job(phone);
    expect(seen(phone).events.map(event => event.backgroundUri)).toEqual(
      photosAfter,
    );
    expect(
      read.mock.calls.filter(([path]) => !path.endsWith('events.json')),
    ).toEqual([]);
  });

  test.each([
    ['one step fails', (step, failing) => step === failing, false],
    [
      'one step fails after taking effect',
      (step, failing) => step === failing,
      true,
    ],
    [
      'everything fails from some step on',
      (step, failing) => step >= failing,
      false,
    ],
  ])('leaves what it says, when %s', async (__, fails, takesEffect) => {
    const statuses = new Set();
    for (let failing = 0; failing < steps; failing++) {
      const phone = await usedPhone();
      const { result } = await atEveryStep(phone, job, async (call, step) => {
        if (!fails(step, failing)) {
          return call();
        }
        await (takesEffect && call());
        throw new Error('I/O error');
      });
      statuses.add(result.status);

      const expected = {
        failing,
        ...(result.status === 'failed' ? before : after),
      };
      expect({ failing, ...seen(phone) }).toEqual(expected);
      expect({ failing, ...seen(await aPhone(await copyOf(phone))) }).toEqual(
        expected,
      );
      await phone.settle();
    }
    // The last steps only tidy up, so the job ends both ways.
    expect(statuses.size).toBe(2);
  });

  test('killed at any step, leaves the old data or the new, and can be repeated', async () => {
    const phone = await usedPhone();
    const remains = [];
    await atEveryStep(phone, job, async call => {
      remains.push(await copyOf(phone));
      return call();
    });

    expect(remains.length).toBeGreaterThan(15);
    for (const remnant of remains) {
      const restarted = await aPhone(remnant);
      const { events, photos } = restarted.contents();
      expect([before, after]).toContainEqual(seen(restarted));
      expect(Object.keys(photos)).toHaveLength(events.length);

      expect((await job(restarted)).status).not.toBe('failed');
      expect(seen(restarted)).toEqual(after);
    }
  });
});
