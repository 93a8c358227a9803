import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CountdownEvent } from '../../../libs/common/models/event';
import type { Progress } from '../../../libs/common/models/progress';
import { IconTile } from '../../../libs/components/IconTile/IconTile';
import { Label } from '../../../libs/components/Label/Label';
import { SectionTitle } from '../../../libs/components/SectionTitle/SectionTitle';
import { toWallTime } from '../../../libs/core/calendar/zone';
import { type Badge, badgesOf } from '../../../libs/core/stats/achievements';
import { useLocale } from '../../../libs/providers/locale';
import { useTheme } from '../../../libs/providers/theme';
import { BADGE_ICONS } from './badgeIcons';
import { useStyles } from './style';
import { Tile } from './Tile';

function BadgeTile({ badge, zone }: { badge: Badge; zone: string }) {
  const { key, reached, goal, unlockedAt } = badge;
  const { t } = useTranslation();
  const locale = useLocale();
  const theme = useTheme();
  const styles = useStyles();
  const name = t(`stats.badges.${key}`, { goal });
  const state = t(unlockedAt ? 'stats.unlocked' : 'stats.locked');
  const detail = unlockedAt
    ? locale.date(toWallTime(Date.parse(unlockedAt), zone).day, 'medium')
    : goal > 1 && t('stats.progress', { reached, goal });

  return (
    <Tile
      label={locale.list([name, state, detail])}
      style={styles.badge}
      testID={`badge-${key}`}
    >
      <IconTile
        round
        size={40}
        icon={unlockedAt ? BADGE_ICONS[key] : 'lock-closed'}
        color={unlockedAt ? theme.accent : theme.fill}
        iconColor={unlockedAt ? theme.onAccent : theme.secondary}
      />
      <View style={styles.badgeTexts}>
        <Label variant="caption" weight="semibold" centred>
          {name}
        </Label>
        <Label variant="small" tone="secondary" centred>
          {detail || state}
        </Label>
      </View>
    </Tile>
  );
}

interface BadgesProps {
  events: CountdownEvent[];
  progress: Progress;
  zone: string;
}

export const Badges = memo(({ events, progress, zone }: BadgesProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <SectionTitle>{t('stats.achievements')}</SectionTitle>
      <View role="list" style={styles.tiles}>
        {badgesOf(events, progress).map(badge => (
          <BadgeTile key={badge.key} badge={badge} zone={zone} />
        ))}
      </View>
    </View>
  );
});
