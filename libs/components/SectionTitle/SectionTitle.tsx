import { Label, type LabelProps } from '../Label/Label';
import { styles } from './style';

export function SectionTitle({ style, ...props }: LabelProps) {
  return (
    <Label
      {...props}
      role="heading"
      variant="section"
      tone="accent"
      style={[styles.title, style]}
    />
  );
}
