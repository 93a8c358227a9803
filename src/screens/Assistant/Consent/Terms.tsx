import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '../../../../libs/components/Group/Group';
import { IconTile } from '../../../../libs/components/IconTile/IconTile';
import { Label } from '../../../../libs/components/Label/Label';
import { TILES } from '../../../../libs/styles/theme';
import { styles } from './style';

const POINTS = [
  { name: 'ask', icon: 'eye', color: TILES.blue },
  { name: 'events', icon: 'lock-closed', color: TILES.green },
  { name: 'terms', icon: 'document-text', color: TILES.orange },
] as const;

export function Terms() {
  const { t } = useTranslation();
  return (
    <Group padded>
      {POINTS.map(({ name, ...tile }) => (
        <View key={name} accessible style={styles.point}>
          <IconTile {...tile} />
          <View style={styles.texts}>
            <Label variant="headline">{t(`ai.consent.${name}Title`)}</Label>
            <Label variant="callout" tone="secondary">
              {t(`ai.consent.${name}Text`)}
            </Label>
          </View>
        </View>
      ))}
    </Group>
  );
}
