import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { useLocale } from '../../providers/locale';
import { styles } from './style';

export type IconName = IoniconsIconName;

const POINTS_ALONG_TEXT = /^(chevron|arrow)-(back|forward)|^send|^list/;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decoration: the control around it carries the label. Arrows mirror. */
export function Icon({ name, color, size = 20 }: IconProps) {
  const { rtl } = useLocale();
  return (
    <Ionicons
      aria-hidden
      name={name}
      color={color}
      size={size}
      style={rtl && POINTS_ALONG_TEXT.test(name) && styles.mirrored}
    />
  );
}
