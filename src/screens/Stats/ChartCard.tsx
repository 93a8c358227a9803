import { View, type ViewProps } from 'react-native';
import { Group } from '../../../libs/components/Group/Group';
import { Label } from '../../../libs/components/Label/Label';

/** To a screen reader a chart is a list, with an item for each bar. */
export function ChartCard({ title, ...list }: ViewProps & { title: string }) {
  return (
    <Group padded>
      <Label role="heading" variant="headline">
        {title}
      </Label>
      <View {...list} role="list" />
    </Group>
  );
}
