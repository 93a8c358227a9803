import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AppRegistry, NativeModules, PixelRatio, Platform } from 'react-native';
import { anEvent } from '../../test/support/records';
import { createTestServices } from '../../test/support/services';
import { dataOf } from '../../test/widgets/fixtures';
import { DAY } from '../core/calendar/days';
import { eventLink } from '../core/events/link';
import { createLocale } from '../localization/locale';
import { glyphOf } from '../styles/icons';

const SMALL = {
  widgetName: 'SmallWidget',
  widgetId: 1,
  width: 160,
  height: 180,
};
const MEDIUM = { ...SMALL, widgetName: 'MediumWidget', widgetId: 2 };
const SECOND_SMALL = { ...SMALL, widgetId: 3 };
const ICON = glyphOf('calendar');
const MOON = glyphOf('moon');

// Only the native half is replaced. The library's own code builds each tree.
const drawn = new Map();
const finishWidgetConfiguration = jest.fn();
Platform.OS = 'android';
NativeModules.AndroidWidget = {
  getWidgetInfo: async name =>
    [SMALL, MEDIUM, SECOND_SMALL].filter(widget => widget.widgetName === name),
  drawWidgetById: (config, _, id) => drawn.set(id, config.light),
  finishWidgetConfiguration,
};
const { connectAndroidWidgets } = require('./androidWidgets');
const { createAndroidWidgets } = require('../../src/widgets/androidWidgets');

const tasks = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
const screens = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue();
jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);

const flatten = node => [node.props, ...node.children.flatMap(flatten)];
const propsOf = ({ widgetId }, name) =>
  flatten(drawn.get(widgetId)).flatMap(props => props[name] ?? []);
const backgroundOf = widget => propsOf(widget, 'backgroundColor')[0];

const events = ['Exam', 'Trip', 'Party', 'Move'].map((title, index) =>
  anEvent({ title, startAt: `2027-01-1${index}T14:00` }),
);
let services;

const startProcess = () =>
  connectAndroidWidgets(createAndroidWidgets(services));
const runTask = (widgetAction, widget) =>
  tasks.mock.lastCall[1]()({ ...widget, widgetAction });

async function configure(widget, ...presses) {
  const Screen = screens.mock.lastCall[1]();
  await renderAsync(<Screen widgetInfo={widget} />);
  for (const label of presses) {
    await fireEventAsync.press(await screen.findByLabelText(label));
  }
}

beforeEach(async () => {
  drawn.clear();
  finishWidgetConfiguration.mockClear();
  services = createTestServices();
  await startProcess().publish(dataOf(events));
});

test('publishing draws every placed widget, with a link for each event', () => {
  expect(drawn.size).toBe(3);
  expect(propsOf(SMALL, 'text')).toEqual([
    ICON,
    '3 days',
    'Exam',
    'Sun 10 Jan, 14:00',
  ]);
  expect(propsOf(SMALL, 'accessibilityLabel')).toEqual([
    'Exam, 3 days, Sun 10 Jan, 14:00',
  ]);
  expect(propsOf(MEDIUM, 'clickActionData')).toEqual(
    events.slice(0, 3).map(({ id }) => ({ uri: eventLink(id) })),
  );
});

test('a task in a new process counts on, in the zone that the phone is now in', async () => {
  services.system.advance(2 * DAY);
  services.system.setRegion({ zone: 'Pacific/Auckland' });
  startProcess();
  await runTask('WIDGET_UPDATE', SMALL);
  expect(propsOf(SMALL, 'text')).toContain('Today');
  expect(await services.storage.keys()).toEqual([]);
});

test('a low cell drops the tile and the date, and keeps the figure', async () => {
  await runTask('WIDGET_RESIZED', { ...SMALL, height: 100 });
  expect(propsOf(SMALL, 'text')).toEqual(['3 days', 'Exam']);
});

test('a right-to-left language mirrors each row', async () => {
  const locale = createLocale({ language: 'ar', digits: 'native' });
  await startProcess().publish(dataOf([events[0]], { locale }));
  expect(propsOf(MEDIUM, 'text')).toEqual(['٣ أيام', 'Exam', ICON]);
  expect(new Set(propsOf(SMALL, 'textAlign'))).toEqual(new Set(['right']));
});

test('an empty widget says so, and opens the app', async () => {
  await startProcess().publish(dataOf([]));
  expect(propsOf(MEDIUM, 'text')).toEqual([MOON, 'No upcoming events.']);
  expect(propsOf(MEDIUM, 'clickAction')).toEqual(['OPEN_APP']);
});

test.each([
  ['missing', (files, path) => files.remove(path)],
  ['cut short', (files, path) => files.write(path, '{"version":1,"la', 'utf8')],
  ['newer', (files, path) => files.write(path, '{"version":2}', 'utf8')],
])('data that is %s asks for the app', async (_, damage) => {
  await damage(services.files, services.files.paths()[0]);
  startProcess();
  await runTask('WIDGET_ADDED', SMALL);
  expect(propsOf(SMALL, 'text')).toEqual([MOON, 'Open Daymoon to update.']);
});

test('on a full disk the widgets are still drawn, and the failure is reported', async () => {
  services.files.setFreeSpace(0);
  await expect(startProcess().publish(dataOf([events[1]]))).rejects.toThrow(
    'ENOSPC',
  );
  expect(propsOf(SMALL, 'text')).toContain('Trip');
});

describe('the configuration screen', () => {
  test('sets one widget’s style, which lasts until that widget is removed', async () => {
    await configure(SMALL, 'Dark', 'Save');
    expect(finishWidgetConfiguration.mock.calls).toEqual([[1, 'ok']]);
    expect(backgroundOf(SMALL)).toBe('#1C1C1E');

    await startProcess().publish(dataOf(events));
    expect([SMALL, SECOND_SMALL].map(backgroundOf)).toEqual([
      '#1C1C1E',
      '#FFFFFF',
    ]);
    await configure(SMALL);
    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();

    await runTask('WIDGET_DELETED', SMALL);
    await runTask('WIDGET_ADDED', SMALL);
    expect(backgroundOf(SMALL)).toBe('#FFFFFF');
  });

  test('changes nothing when cancelled', async () => {
    await configure(SMALL, 'Dark', 'Cancel');
    await runTask('WIDGET_UPDATE', SMALL);
    expect(finishWidgetConfiguration.mock.calls).toEqual([[1, 'cancel']]);
    expect(backgroundOf(SMALL)).toBe('#FFFFFF');
  });

  test('stays open and says so when the style can’t be stored', async () => {
    services.files.setFreeSpace(0);
    await configure(SMALL, 'Dark', 'Save');
    expect(await screen.findByText(/Couldn’t save the style/)).toBeVisible();
    expect(finishWidgetConfiguration).not.toHaveBeenCalled();
  });
});
