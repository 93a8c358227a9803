import {
  Appearance,
  AppState,
  I18nManager,
  Linking,
  NativeModules,
} from 'react-native';

// Only the native modules are replaced, so the libraries' own code runs.
const getTimeZone = jest.fn(() => 'Europe/Berlin');
const hide = jest.fn(async () => {});
NativeModules.RNLocalize = {
  getTimeZone,
  uses24HourClock: () => false,
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
};
NativeModules.RNBootSplash = { hide, getConstants: () => ({}) };
const { system } = require('./system');

const { DateTimeFormat } = Intl;

/** An `Intl` that knows only the given zones, the first being its own. */
function knowOnly(...zones) {
  Intl.DateTimeFormat = function (locale, options) {
    const timeZone = options?.timeZone ?? zones[0];
    if (!zones.includes(timeZone)) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return options
      ? new DateTimeFormat(locale, options)
      : { resolvedOptions: () => ({ timeZone }) };
  };
}

afterEach(() => {
  Intl.DateTimeFormat = DateTimeFormat;
});

it('reads the region anew each time', () => {
  expect(system.region()).toEqual({
    zone: 'Europe/Berlin',
    uses24Hour: false,
    languageTags: ['pt-BR', 'en-US'],
  });
  getTimeZone.mockReturnValueOnce('Asia/Tokyo');
  expect(system.region().zone).toBe('Asia/Tokyo');
});

describe('a zone that Intl does not know', () => {
  it('goes by its other name', () => {
    knowOnly('Europe/London', 'Europe/Kiev');
    getTimeZone.mockReturnValueOnce('Europe/Kyiv');
    expect(system.region().zone).toBe('Europe/Kiev');
  });

  it('gives way to the zone that Intl reports', () => {
    knowOnly('Asia/Riyadh');
    getTimeZone.mockReturnValueOnce('GMT+03:00');
    expect(system.region().zone).toBe('Asia/Riyadh');
  });

  it.each([
    ['GMT+03:00', -180, 'Etc/GMT-3'],
    ['GMT-05:00', 300, 'Etc/GMT+5'],
  ])('keeps the offset of %s at the least', (reported, minutes, zone) => {
    knowOnly(reported, zone);
    getTimeZone.mockReturnValueOnce(reported);
    jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockReturnValueOnce(minutes);
    expect(system.region().zone).toBe(zone);
  });
});

it.each([
  ['onResume', 'active'],
  ['onBackground', 'background'],
])('%s hears only of the state %s', (method, wanted) => {
  const heard = [];
  let state;
  const stop = system[method](() => heard.push(state));
  const { lastCall, results } = AppState.addEventListener.mock;
  for (state of ['inactive', 'background', 'active']) {
    lastCall[1](state);
  }
  stop();
  expect(heard).toEqual([wanted]);
  expect(results.at(-1).value.remove).toHaveBeenCalled();
});

it.each([true, false])('sets both direction switches to %s', rtl => {
  const allow = jest.spyOn(I18nManager, 'allowRTL');
  const force = jest.spyOn(I18nManager, 'forceRTL');
  system.setRightToLeft(rtl);
  expect(allow).toHaveBeenLastCalledWith(rtl);
  expect(force).toHaveBeenLastCalledWith(rtl);
});

it('sets the appearance, and hands it back to the phone', () => {
  const set = jest.spyOn(Appearance, 'setColorScheme');
  system.setColorScheme('dark');
  system.setColorScheme(null);
  expect(set.mock.calls).toEqual([['dark'], ['unspecified']]);
});

it('fades the splash out', () => {
  system.hideSplash();
  expect(hide).toHaveBeenCalledWith(true);
});

it('opens the app’s page in the settings', async () => {
  await system.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
