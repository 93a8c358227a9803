import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import {
  OFFSET_UNITS,
  type OffsetUnit,
} from '../../../../libs/common/models/event';
import { Icon } from '../../../../libs/components/Icon/Icon';
import { Row } from '../../../../libs/components/Row/Row';
import { useTheme } from '../../../../libs/providers/theme';
import { TILES } from '../../../../libs/styles/theme';
import { styles } from './style';

interface UnitRowProps {
  unit: OffsetUnit;
  onChange(unit: OffsetUnit): void;
}

/** On iOS the picker is a wheel that unfolds under the row. Elsewhere it is a menu that lies unseen over it. */
export function UnitRow({ unit, onChange }: UnitRowProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [unfolded, setUnfolded] = useState(false);
  const wheel = Platform.OS === 'ios';
  return (
    <View>
      <View aria-hidden={!wheel}>
        <Row
          icon="hourglass"
          color={TILES.blue}
          title={t('reminderEditor.unit')}
          value={t(`reminderEditor.units.${unit}`)}
          trailing={
            <Icon name="chevron-expand" color={theme.secondary} size={18} />
          }
          onPress={wheel ? () => setUnfolded(!unfolded) : undefined}
        />
      </View>
      {(unfolded || !wheel) && (
        <Picker
          accessibilityLabel={t('reminderEditor.unit')}
          mode="dropdown"
          selectedValue={unit}
          onValueChange={value => onChange(value)}
          style={!wheel && styles.unseen}
          itemStyle={[styles.wheel, { color: theme.text }]}
          testID="reminder-unit"
        >
          {OFFSET_UNITS.map(value => (
            <Picker.Item
              key={value}
              value={value}
              label={t(`reminderEditor.units.${value}`)}
            />
          ))}
        </Picker>
      )}
    </View>
  );
}
