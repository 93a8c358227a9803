// Run by `npm run check:swift`, with the open-source `swiftc` on PATH.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, HOUR } from '../../libs/core/calendar/days';
import { faceAt } from '../../libs/core/widgets/face';
import { createLocale } from '../../libs/localization/locale';
import { anEvent, NOW } from '../support/records';
import { dataOf, mixedEvents, ZONES } from '../widgets/fixtures';

const MODEL = ['WallClock', 'WidgetData', 'WidgetTimeline'].map(
  name => `ios/DaymoonWidget/Model/${name}.swift`,
);
const folder = mkdtempSync(join(tmpdir(), 'daymoon-swift-'));
const program = join(folder, 'timeline');

beforeAll(() => {
  const flags = ['-O', '-swift-version', '5', '-warnings-as-errors'];
  execFileSync('swiftc', [
    ...flags,
    ...MODEL,
    'test/swift/main.swift',
    '-o',
    program,
  ]);
});
afterAll(() => rmSync(folder, { recursive: true }));

function swiftSteps(json: string, zone = 'UTC', from = NOW, to = from) {
  const file = join(folder, 'widgets.json');
  writeFileSync(file, json);
  const options = { encoding: 'utf8', maxBuffer: Infinity } as const;
  return JSON.parse(
    execFileSync(program, [file, zone, `${from}`, `${to}`], options),
  );
}

/** Each step must be what TypeScript shows, from just after it starts until just before it ends. */
function expectAgreement(data, zone: string, from: number, to: number) {
  const steps = swiftSteps(JSON.stringify(data), zone, from, to);
  expect(steps.length).toBeGreaterThan(1);
  steps.slice(0, -1).forEach(({ at, face }, index) => {
    expect(face).toEqual(faceAt(data, { zone, now: at + 1 }));
    expect(face).toEqual(faceAt(data, { zone, now: steps[index + 1].at - 1 }));
  });
  const last = steps.at(-1);
  expect(last.face).toEqual({ rows: [], message: data.expiredText });
  return last.at;
}

test('every Swift file parses', () => {
  const files = ['ios/Daymoon', 'ios/DaymoonWidget'].flatMap(dir =>
    readdirSync(dir, { recursive: true, encoding: 'utf8' })
      .filter(name => name.endsWith('.swift'))
      .map(name => join(dir, name)),
  );
  expect(
    spawnSync('swiftc', ['-parse', ...files], { encoding: 'utf8' }),
  ).toMatchObject({ status: 0, stderr: '' });
});

test.each(ZONES)(
  'Swift agrees with TypeScript in %s until the data runs out',
  zone => {
    const inClockChanges = ['02:15', '23:30', '00:30'].map(time =>
      anEvent({ startAt: `2027-01-01T${time}`, repeat: 'daily' }),
    );
    const mixes = [1, 3, 6, 30].map(count =>
      mixedEvents(count, count + ZONES.indexOf(zone)),
    );
    for (const events of [[], inClockChanges, ...mixes]) {
      const end = expectAgreement(dataOf(events), zone, NOW, NOW + 500 * DAY);
      expect(end).toBeGreaterThan(NOW + 399 * DAY);
    }
  },
);

test('they agree on 10,000 events, a year on', () => {
  const from = NOW + 365 * DAY;
  expectAgreement(
    dataOf(mixedEvents(10_000)),
    'Europe/Berlin',
    from,
    from + HOUR / 2,
  );
});

test('they agree in Arabic, and on awkward titles', () => {
  const locale = createLocale({ language: 'ar', digits: 'native' });
  const events = [
    '{{count}} $t(x) <b> & "a" {} %@',
    'عيد 🌙\n\\',
    '\u0000',
  ].map(title => anEvent({ title }));
  expectAgreement(
    dataOf(events, { locale }),
    'Asia/Riyadh',
    NOW,
    NOW + 9 * DAY,
  );
});

test('a title that was cut inside an emoji does not spoil the data', () => {
  expectAgreement(
    dataOf([anEvent({ title: 'Eid 🌙'.slice(0, -1) })]),
    'UTC',
    NOW,
    NOW,
  );
});

test('Swift refuses data that it could not follow', () => {
  const data = dataOf([anEvent()]);
  const damaged = [
    { version: 2 },
    { tiles: [] },
    { dates: [] },
    { dates: [{ ...data.dates[0], next: 0 }] },
  ].map(change => JSON.stringify({ ...data, ...change }));
  for (const json of ['', JSON.stringify(data).slice(0, -9), ...damaged]) {
    expect(swiftSteps(json)).toBeNull();
  }
});
