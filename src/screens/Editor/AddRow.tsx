import { Icon } from '../../../libs/components/Icon/Icon';
import { Row, type RowProps } from '../../../libs/components/Row/Row';
import { useTheme } from '../../../libs/providers/theme';

export function AddRow(props: RowProps) {
  const theme = useTheme();
  return (
    <Row
      {...props}
      tone="accent"
      leading={<Icon name="add-circle" color={theme.accent} size={28} />}
      trailing={null}
    />
  );
}
