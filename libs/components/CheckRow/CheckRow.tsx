import { useTheme } from '../../providers/theme';
import { Icon } from '../Icon/Icon';
import { Row } from '../Row/Row';
import type { ToggleRowProps } from '../SwitchRow/SwitchRow';

/** A row to tick. The tick leads, unless the row has an icon tile there. */
export function CheckRow({ onChange, ...props }: ToggleRowProps) {
  const { checked } = props;
  const theme = useTheme();
  const tick = (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      color={checked ? theme.accent : theme.secondary}
      size={26}
    />
  );
  return (
    <Row
      {...props}
      {...(props.icon ? { trailing: tick } : { leading: tick, trailing: null })}
      role="checkbox"
      onPress={() => onChange(!checked)}
    />
  );
}
