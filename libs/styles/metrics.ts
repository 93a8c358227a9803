export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { card: 22, group: 14, control: 12, round: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH = 44;

/** Keeps content at a readable width, centred, on tablets. */
export const COLUMN = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
} as const;

export const CENTRED = {
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export const INLINE = { flexDirection: 'row', alignItems: 'center' } as const;

export const COVER = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: 0,
  right: 0,
} as const;
