import { Linking } from 'react-native';
import { links } from './links';

it('gives the link that started the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('daymoon://event/first');
  expect(await links.initial()).toBe('daymoon://event/first');
});

it('passes later links on until told to stop', () => {
  const listener = jest.fn();
  const stop = links.onOpen(listener);
  const { lastCall, results } = Linking.addEventListener.mock;
  lastCall[1]({ url: 'daymoon://event/second' });
  stop();
  expect(lastCall[0]).toBe('url');
  expect(listener.mock.calls).toEqual([['daymoon://event/second']]);
  expect(results[0].value.remove).toHaveBeenCalled();
});
