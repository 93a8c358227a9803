import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabRoutes } from '../../../libs/common/routes';
import { useServices } from '../../../libs/providers/services';
import { RisingTab } from './RisingTab';
import { useStyles } from './style';

const TABS = {
  Home: { key: 'home', icon: 'hourglass' },
  Assistant: { key: 'ai', icon: 'sparkles' },
  Stats: { key: 'stats', icon: 'stats-chart' },
  Settings: { key: 'settings', icon: 'settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { key, icon } = TABS[route.name as keyof TabRoutes];
          return (
            <RisingTab
              key={key}
              label={t(`tabs.${key}`)}
              icon={index === state.index ? icon : `${icon}-outline`}
              active={index === state.index}
              onPress={() => {
                haptics.tap();
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(route.name);
              }}
              testID={`tab-${key}`}
            />
          );
        })}
      </View>
    </View>
  );
}
