import { useIsFocused } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import * as figures from '../../../libs/core/stats/figures';
import { addEvents } from '../../../libs/redux/thunks/events';
import { anEvent } from '../../../test/support/records';
import { renderInApp } from '../../../test/support/render';
import { Stats } from './Stats';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(() => true),
}));

test('counts nothing while out of sight, and catches up on return', async () => {
  const { store, services, settle } = await renderInApp(<Stats />, {
    events: [anEvent()],
  });
  const counters = ['countUpcoming', 'countByCategory', 'countByMonth'].map(
    name => jest.spyOn(figures, name),
  );
  const addOne = () =>
    act(async () => {
      services.system.advance(60_000);
      await store.dispatch(addEvents([anEvent()]));
      await settle();
    });

  useIsFocused.mockReturnValue(false);
  await addOne();
  counters.forEach(counter => expect(counter).not.toHaveBeenCalled());

  useIsFocused.mockReturnValue(true);
  await addOne();
  counters.forEach(counter => expect(counter).toHaveBeenCalled());
  expect(screen.getByLabelText('Events, 3')).toBeOnTheScreen();
});
