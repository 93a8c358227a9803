import { render, screen } from '@testing-library/react-native';
import { BackHandler, NativeModules, processColor, Text } from 'react-native';
import { files } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  moveFile: jest.fn(),
}));

const captureRef = jest.fn(async () => 'file:///sdcard/cache/a%20shot.png');
NativeModules.RNViewShot = { captureRef };
const { views } = require('./views');
const { DirectionRoot, FocusScope, Gradient } = views;

it('mirrors its children without a restart', () => {
  render(<DirectionRoot direction="ltr" language="en" />);
  screen.rerender(<DirectionRoot direction="rtl" language="ar" />);
  expect(screen.root).toHaveStyle({ direction: 'rtl' });
  expect(screen.root).toHaveProp('accessibilityLanguage', 'ar');
});

it('hands a gradient’s stops to the native view', () => {
  render(<Gradient colors={['red', 'blue']} locations={[0.2, 1]} />);
  expect(screen.root.props).toMatchObject({
    colors: ['red', 'blue'].map(processColor),
    locations: [0.2, 1],
  });
});

it('takes the back button and escapes only while it is not inert', () => {
  const remove = jest.fn();
  const listen = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockReturnValue({ remove });
  const onDismiss = jest.fn();
  const scope = inert => (
    <FocusScope inert={inert} onDismiss={onDismiss}>
      <Text>Inside</Text>
    </FocusScope>
  );

  render(scope(false));
  expect(screen.getByText('Inside')).toBeVisible();
  expect(listen.mock.lastCall[1]()).toBe(true);
  screen.root.props.onAccessibilityEscape();
  expect(onDismiss).toHaveBeenCalledTimes(2);

  screen.rerender(scope(true));
  expect(screen.queryByText('Inside')).toBeNull();
  expect(screen.root).toHaveProp('pointerEvents', 'none');
  expect(remove).toHaveBeenCalledTimes(1);
  expect(listen).toHaveBeenCalledTimes(1);
});

it('captures a view into the cache folder', async () => {
  const VIEW_TAG = 42;
  const path = await views.capture({ current: VIEW_TAG });
  expect(captureRef).toHaveBeenCalledWith(
    VIEW_TAG,
    expect.objectContaining({ format: 'png', result: 'tmpfile' }),
  );
  expect(path).toMatch(/^\/cache\/[\w-]+\.png$/);
  expect(files.move).toHaveBeenCalledWith('/sdcard/cache/a shot.png', path);
});
