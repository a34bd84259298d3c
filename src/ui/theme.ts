export type ColorScheme = 'light' | 'dark';

export const INK = '#17161F';
export const WHITE = '#FFFFFF';
export const GOLD = '#FFC933';

const PALETTES = {
  light: {
    background: '#F6F3EC',
    surface: WHITE,
    surfaceMuted: '#ECE8DE',
    text: INK,
    textMuted: '#65626F',
    border: '#E2DDD1',
    onAccent: WHITE,
    danger: '#B92634',
    success: '#0B6E43',
    warningSurface: '#FFE7B3',
    scrim: 'rgba(18, 17, 25, 0.55)',
  },
  dark: {
    background: '#121119',
    surface: '#1E1D28',
    surfaceMuted: '#2A2937',
    text: '#F6F3EC',
    textMuted: '#A6A3B5',
    border: '#32313F',
    onAccent: INK,
    danger: '#FF8A92',
    success: '#5BD69B',
    warningSurface: '#46381A',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

const ACCENTS = {
  indigo: { light: '#4F3FE0', dark: '#A79DFF' },
  green: { light: '#0E7A4B', dark: '#5BD69B' },
  red: { light: '#CC2F3C', dark: '#FF8A92' },
  orange: { light: '#B8500A', dark: '#FFAB66' },
  blue: { light: '#1463D6', dark: '#7FB5FF' },
  pink: { light: '#BE2470', dark: '#FF8DC0' },
  teal: { light: '#0A7585', dark: '#5AD3E3' },
};

export type AccentName = keyof typeof ACCENTS;

export type ThemeColors = typeof PALETTES.light & {
  accent: string;
  /** The background of tiles and hero cards, which carries white text in both schemes. */
  accentSolid: string;
};

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { small: 8, control: 14, card: 20, sheet: 28, full: 999 } as const;
export const BUTTON_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;
export const MAX_SCREEN_WIDTH = 600;
export const MOTION_DURATION_MS = 260;

export function getSolidAccent(accent: AccentName): string {
  return ACCENTS[accent].light;
}

const themes = new Map<string, Theme>();

/** Returns the same object for the same arguments, so that styles can be cached per theme. */
export function getTheme(scheme: ColorScheme, accent: AccentName): Theme {
  const key = `${scheme}/${accent}`;
  const theme = themes.get(key) ?? {
    scheme,
    colors: {
      ...PALETTES[scheme],
      accent: ACCENTS[accent][scheme],
      accentSolid: getSolidAccent(accent),
    },
  };
  themes.set(key, theme);
  return theme;
}
