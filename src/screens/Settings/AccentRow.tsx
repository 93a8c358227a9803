import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCENTS } from '../../../libs/common/models/settings';
import { Row } from '../../../libs/components/Row/Row';
import { Swatch } from '../../../libs/components/Swatch/Swatch';
import { useTheme } from '../../../libs/providers/theme';
import { useSetting } from '../../../libs/redux/hooks';
import { ACCENT_COLORS, TILES } from '../../../libs/styles/theme';
import { styles } from './style';

export function AccentRow() {
  const { t } = useTranslation();
  const { appearance } = useTheme();
  const [chosen, choose] = useSetting('accent');
  return (
    <Row icon="color-palette" color={TILES.pink} title={t('settings.accent')}>
      <View
        role="radiogroup"
        aria-label={t('settings.accent')}
        style={styles.accents}
      >
        {ACCENTS.map(accent => (
          <Swatch
            key={accent}
            label={t(`categories.colours.${accent}`)}
            color={ACCENT_COLORS[accent][appearance]}
            selected={accent === chosen}
            onPress={() => choose(accent)}
          />
        ))}
      </View>
    </Row>
  );
}
