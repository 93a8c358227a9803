import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStyles } from './style';

interface GroupCellProps extends PropsWithChildren {
  first: boolean;
  last: boolean;
}

/** A slice of a group's card, so that a virtualized list can draw one row at a time. */
export function GroupCell({ first, last, children }: GroupCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, first && styles.first, last && styles.last]}>
      <View style={first && styles.hidesFirstDivider}>{children}</View>
    </View>
  );
}
