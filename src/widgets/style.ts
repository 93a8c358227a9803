import type { FlexWidgetStyle } from 'react-native-android-widget';
import { CENTRED, INLINE, RADIUS, SPACE } from '../../libs/styles/metrics';
import { WIDGET } from '../../libs/styles/widget';

const FILL = { width: 'match_parent', height: 'match_parent' } as const;

/** Takes an equal share of the height that is left. */
const SHARE = { width: 'match_parent', height: 0, flex: 1 } as const;

/** Plain objects: the library turns them into Android views, not React Native's. */
export const styles = {
  card: { ...FILL, borderRadius: RADIUS.card },
  small: { ...FILL, padding: WIDGET.padding, borderRadius: RADIUS.card },
  medium: { ...FILL, paddingVertical: SPACE.s },
  message: {
    ...FILL,
    ...CENTRED,
    padding: SPACE.s,
    flexGap: SPACE.s,
    borderRadius: RADIUS.card,
  },
  space: SHARE,
  row: { ...SHARE, ...INLINE, paddingHorizontal: WIDGET.padding },
  title: { width: 0, flex: 1, marginHorizontal: WIDGET.gap },
} satisfies Record<string, FlexWidgetStyle>;
