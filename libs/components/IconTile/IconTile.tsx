import { memo } from 'react';
import { View } from 'react-native';
import { CENTRED } from '../../styles/metrics';
import { ON_PHOTO } from '../../styles/theme';
import { Icon, type IconName } from '../Icon/Icon';

interface IconTileProps {
  icon: IconName;
  color: string;
  iconColor?: string;
  size?: number;
  round?: boolean;
}

export const IconTile = memo(function Tile({
  icon,
  color,
  iconColor = ON_PHOTO.text,
  size = 30,
  round,
}: IconTileProps) {
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (round ? 0.5 : 0.27),
    backgroundColor: color,
  };
  return (
    <View style={[CENTRED, shape]}>
      <Icon name={icon} color={iconColor} size={Math.round(size * 0.56)} />
    </View>
  );
});
