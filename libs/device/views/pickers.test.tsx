import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidPicker } from './AndroidPicker';
import { IosPicker } from './IosPicker';

const propsFor = (mode, value) => ({
  mode,
  value,
  onChange: jest.fn(),
  onClose: jest.fn(),
  label: 'When',
  locale: 'fa',
  uses24Hour: true,
  dark: true,
  accent: '#087A68',
});

// The last is a time that Berlin's clocks skip on some days.
const PICKS = [
  [
    'date',
    '1970-01-01',
    '1970-01-01T12:00Z',
    '1900-01-01T12:00Z',
    '1900-01-01',
  ],
  [
    'date',
    '2027-03-28',
    '2027-03-28T12:00Z',
    '2150-12-31T12:00Z',
    '2150-12-31',
  ],
  ['time', '00:00', '2000-01-01T00:00Z', '2000-01-01T02:30Z', '02:30'],
];

describe('on iOS', () => {
  it.each(PICKS)('picks a %s from %s', (mode, value, shown, picked, text) => {
    const props = propsFor(mode, value);
    render(<IosPicker {...props} />);
    const picker = screen.getByLabelText('When');
    expect(picker.props).toMatchObject({
      mode,
      date: Date.parse(shown),
      timeZoneName: 'UTC',
    });
    const nativeEvent = { timestamp: Date.parse(picked), utcOffset: 0 };
    fireEvent(picker, 'change', { nativeEvent });
    expect(props.onChange.mock.calls).toEqual([[text]]);
  });

  it('offers the Gregorian years 1900 to 2150', () => {
    render(<IosPicker {...propsFor('date', '2027-01-07')} />);
    expect(screen.getByLabelText('When').props).toMatchObject({
      minimumDate: Date.UTC(1900, 0, 1),
      maximumDate: Date.UTC(2150, 11, 31, 23, 59),
      locale: 'fa@calendar=gregorian;hours=h23',
    });
  });
});

describe('on Android', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const dismiss = jest
    .spyOn(DateTimePickerAndroid, 'dismiss')
    .mockReturnValue();
  const dialog = () => open.mock.lastCall[0];

  beforeEach(() => jest.clearAllMocks());

  it.each(PICKS)('picks a %s from %s', (mode, value, shown, picked, text) => {
    const props = propsFor(mode, value);
    render(<AndroidPicker {...props} />);
    expect(dialog()).toMatchObject({
      mode,
      value: new Date(shown),
      timeZoneName: 'UTC',
      is24Hour: true,
    });
    dialog().onValueChange({}, new Date(picked));
    expect(props.onChange.mock.calls).toEqual([[text]]);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])('changes nothing after %s', outcome => {
    const props = propsFor('date', '2027-01-07');
    render(<AndroidPicker {...props} />);
    dialog()[outcome](new Error('No activity'));
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('opens once, answers the latest handler, and closes with its owner', () => {
    const latest = propsFor('time', '09:00');
    render(<AndroidPicker {...propsFor('time', '09:00')} />);
    screen.rerender(<AndroidPicker {...latest} />);
    dialog().onDismiss();
    screen.unmount();
    expect(open).toHaveBeenCalledTimes(1);
    expect(latest.onClose).toHaveBeenCalledTimes(1);
    expect(dismiss.mock.calls).toEqual([['time']]);
  });
});
