import { useEffect } from 'react';
import { useServices } from '../../libs/providers/services';
import { useAppSelector } from '../../libs/redux/hooks';
import { Recovery } from '../screens/Recovery/Recovery';
import { StorageBanner } from '../screens/Recovery/StorageBanner';
import { AchievementNotice } from '../screens/Stats/AchievementNotice';
import { Screens } from './Screens';
import { Waker } from './Waker';

/** The app once its data has loaded, or the recovery screen. Until either, the splash stays. */
export function Shell() {
  const { system } = useServices();
  const status = useAppSelector(state => state.storage.status);

  useEffect(() => {
    if (status === 'failed') {
      system.hideSplash();
    }
  }, [system, status]);

  if (status !== 'ready') {
    return status === 'failed' && <Recovery />;
  }
  return (
    <>
      <Waker />
      <StorageBanner />
      <Screens />
      <AchievementNotice />
    </>
  );
}
