import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GroupCell } from '../GroupCell/GroupCell';
import { Note } from '../Note/Note';
import { SectionTitle } from '../SectionTitle/SectionTitle';
import { styles } from './style';

interface GroupProps extends PropsWithChildren {
  title?: string;
  footer?: string;
  error?: string;
  /** For free content. Rows bring their own padding. */
  padded?: boolean;
  testID?: string;
}

/** An inset card of rows, with a title above it and a note or an error below. */
export function Group({
  title,
  footer,
  error,
  padded,
  testID,
  children,
}: GroupProps) {
  return (
    <View testID={testID}>
      {!!title && <SectionTitle>{title}</SectionTitle>}
      <GroupCell first last>
        {padded ? <View style={styles.padded}>{children}</View> : children}
      </GroupCell>
      {!!error && <Note error>{error}</Note>}
      {!!footer && <Note>{footer}</Note>}
    </View>
  );
}
