export const colors = {
  background: '#060B15',
  backgroundGlow: '#14294A',
  surface: '#0F1A2C',
  surfaceRaised: '#182842',
  /** Behind the clock digits. */
  surfaceSunken: '#03060C',
  primary: '#1B365D',
  border: '#223450',
  borderStrong: '#3A5078',
  backdrop: 'rgba(2, 5, 11, 0.72)',

  text: '#F2F6FC',
  textSecondary: '#97A8C2',
  textOnAccent: '#06101F',
  link: '#5AA5FA',

  home: '#5AA5FA',
  away: '#FF7A45',

  running: '#3DDC84',
  runningSurface: '#0F3323',
  stopped: '#FFC53D',
  intermission: '#5AA5FA',
  danger: '#FF6170',
  dangerSurface: '#3D1620',
  dangerText: '#FF9AA4',
} as const;

export type ColorName = keyof typeof colors;

/** `tint` is an opaque fill on which `accent` keeps a contrast of 4.5:1. */
export const teamColors = {
  home: { accent: colors.home, tint: '#1B3050', border: '#35608F' },
  away: { accent: colors.away, tint: '#38272C', border: '#7A4A3E' },
} as const;
