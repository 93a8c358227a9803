import { TILES } from './theme';

/** The tile that stands for each subject wherever it has a row. */
export const SUBJECTS = {
  gregorian: { icon: 'sunny', color: TILES.orange },
  hijri: { icon: 'moon', color: TILES.green },
  date: { icon: 'calendar', color: TILES.red },
  repeat: { icon: 'repeat', color: TILES.blue },
  place: { icon: 'location', color: TILES.pink },
  category: { icon: 'pricetag', color: TILES.green },
  reminder: { icon: 'notifications', color: TILES.purple },
} as const;
