import type { PropsWithChildren } from 'react';
import { Group } from '../../../libs/components/Group/Group';
import { Label } from '../../../libs/components/Label/Label';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  testID: string;
}

export function ChartCard({ title, testID, children }: ChartCardProps) {
  return (
    <Group padded testID={testID}>
      <Label role="heading" variant="headline">
        {title}
      </Label>
      {children}
    </Group>
  );
}
