import type { IconName } from '../../../libs/components/Icon/Icon';
import type { AchievementKey } from '../../../libs/core/stats/achievements';

export const BADGE_ICONS: Record<AchievementKey, IconName> = {
  firstEvent: 'flag',
  tenEvents: 'albums',
  firstReminder: 'notifications',
  firstBackup: 'archive',
  fiveCategories: 'pricetags',
  weekStreak: 'flame',
};
