import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '../../../libs/components/Group/Group';
import { Swatch } from '../../../libs/components/Swatch/Swatch';
import { TILES } from '../../../libs/styles/theme';
import { styles } from './style';

const COLOR_NAMES = Object.keys(TILES) as (keyof typeof TILES)[];

interface PaletteProps {
  color: string;
  onChange(color: string): void;
}

export function Palette({ color, onChange }: PaletteProps) {
  const { t } = useTranslation();
  return (
    <Group title={t('categories.colour')}>
      <View
        role="radiogroup"
        aria-label={t('categories.colour')}
        style={styles.palette}
      >
        {COLOR_NAMES.map(name => (
          <Swatch
            key={name}
            color={TILES[name]}
            label={t(`categories.colours.${name}`)}
            selected={TILES[name] === color.toUpperCase()}
            onPress={() => onChange(TILES[name])}
            style={styles.swatch}
          />
        ))}
      </View>
    </Group>
  );
}
