import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import { eventIdFromLink } from '../../libs/core/events/link';
import { useServices } from '../../libs/providers/services';
import { useAppDispatch } from '../../libs/redux/hooks';
import type { RootState } from '../../libs/redux/root';
import { selectEvent } from '../../libs/redux/selectors/events';
import { watchNotifications } from '../../libs/redux/thunks/notifications';

/** Opens the event of a tapped notification or link, or Home when there is no such event. */
export function useOutsideOpens() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { links } = useServices();

  const open = useEffectEvent((id: string | null) => {
    const state = store.getState();
    if (!state.settings.onboarded) {
      return;
    }
    if (id && selectEvent(state, id)) {
      navigation.navigate('Detail', { id });
    } else {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    }
  });

  useEffect(() => dispatch(watchNotifications(id => open(id))), [dispatch]);

  useEffect(() => {
    const openLink = (url: string | null) => url && open(eventIdFromLink(url));
    links.initial().then(openLink);
    return links.onOpen(openLink);
  }, [links]);
}
