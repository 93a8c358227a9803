import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../libs/components/Toast/Toast';
import {
  ACHIEVEMENT_KEYS,
  goalOf,
} from '../../../libs/core/stats/achievements';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { unlockAnnounced } from '../../../libs/redux/slices/progress';
import { BADGE_ICONS } from './badgeIcons';

/** Shows a toast for each new unlock, on whatever screen is open. */
export function AchievementNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const key = useAppSelector(({ progress }) =>
    ACHIEVEMENT_KEYS.find(known => progress.unannounced.includes(known)),
  );

  useEffect(() => {
    if (key) {
      const name = t(`stats.badges.${key}`, { goal: goalOf(key) });
      toast(t('stats.notice', { name }), BADGE_ICONS[key]);
      dispatch(unlockAnnounced(key));
    }
  }, [key, t, toast, dispatch]);

  return null;
}
