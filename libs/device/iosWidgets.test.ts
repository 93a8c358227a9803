import { readFileSync } from 'node:fs';
import { NativeModules } from 'react-native';
import { anEvent } from '../../test/support/records';
import { dataOf } from '../../test/widgets/fixtures';
import { createIosWidgets } from './iosWidgets';

// The mock takes its names from the native registration, so the two can't drift apart.
const registration = readFileSync(
  'ios/Daymoon/Widgets/WidgetPublisher.m',
  'utf8',
);
const [, moduleName] = registration.match(/RCT_EXTERN_MODULE \((\w+),/);
const [, method] = registration.match(/RCT_EXTERN_METHOD\((\w+):\(NSString/);
const publish = jest.fn();
NativeModules[moduleName] = { [method]: publish };

test('hands the data to the native module as JSON', async () => {
  const data = dataOf([anEvent()]);
  await createIosWidgets().publish(data);
  expect(JSON.parse(publish.mock.lastCall[0])).toEqual(data);
});

test('rejects when the write fails', async () => {
  publish.mockRejectedValueOnce(new Error('write_failed'));
  await expect(createIosWidgets().publish(dataOf([]))).rejects.toThrow(
    'write_failed',
  );
});
