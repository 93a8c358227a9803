import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../libs/components/IconTile/IconTile';
import { Touchable } from '../../../../libs/components/Touchable/Touchable';
import { Wrap } from '../../../../libs/components/Wrap/Wrap';
import { useTheme } from '../../../../libs/providers/theme';
import { styles } from './style';

// prettier-ignore
const ICONS = [
  'calendar', 'gift', 'balloon', 'heart', 'rose', 'diamond', 'moon', 'star', 'sunny', 'snow',
  'airplane', 'car', 'train', 'boat', 'home', 'school', 'book', 'briefcase', 'cash', 'medkit',
  'barbell', 'football', 'trophy', 'restaurant', 'musical-notes', 'film', 'game-controller',
  'ticket', 'people', 'paw',
] as const;

interface IconGridProps {
  selected: { icon: string; color: string };
  onChoose(icon: string): void;
}

export function IconGrid({ selected, onChoose }: IconGridProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Wrap role="radiogroup" style={styles.grid}>
      {ICONS.map(icon => (
        <Touchable
          key={icon}
          role="radio"
          label={t(`icons.${icon}`)}
          aria-checked={icon === selected.icon}
          onPress={() => onChoose(icon)}
        >
          {icon === selected.icon ? (
            <IconTile icon={icon} size={50} color={selected.color} />
          ) : (
            <IconTile
              icon={icon}
              size={50}
              color={theme.card}
              iconColor={theme.text}
            />
          )}
        </Touchable>
      ))}
    </Wrap>
  );
}
