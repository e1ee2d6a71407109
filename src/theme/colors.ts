import { palette } from '~/theme/palette';

const { amber, blue, gold, green, ink, paper, purple, red } = palette;

export const lightColors = {
  background: paper[100],
  surface: paper[50],
  surfaceVariant: paper[200],
  outline: paper[300],
  onSurface: paper[900],
  onSurfaceVariant: paper[700],
  accent: green[700],
  accentContainer: green[100],
  onAccent: paper[50],
  error: red[700],
  errorContainer: red[100],
  onError: paper[50],
  warning: amber[700],
  warningContainer: amber[100],
  wake: gold[700],
  wakeContainer: gold[100],
  leave: blue[700],
  leaveContainer: blue[100],
  headsup: purple[700],
  headsupContainer: purple[100],
  inverseSurface: paper[900],
  onInverseSurface: paper[150],
  inverseAccent: green[300],
  inverseError: red[300],
  switchTrack: paper[500],
  switchThumb: palette.white,
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  background: ink[900],
  surface: ink[800],
  surfaceVariant: ink[750],
  outline: ink[700],
  onSurface: paper[150],
  onSurfaceVariant: ink[300],
  accent: green[300],
  accentContainer: green[900],
  onAccent: green[950],
  error: red[300],
  errorContainer: red[900],
  onError: red[900],
  warning: amber[300],
  warningContainer: amber[900],
  wake: gold[300],
  wakeContainer: gold[900],
  leave: blue[300],
  leaveContainer: blue[900],
  headsup: purple[300],
  headsupContainer: purple[900],
  inverseSurface: paper[150],
  onInverseSurface: paper[900],
  inverseAccent: green[700],
  inverseError: red[700],
  switchTrack: ink[500],
  switchThumb: palette.white,
};

/** Pairs of roles with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { foreground: 'onSurface', background: 'surfaceVariant' },
  muted: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'onAccent', background: 'accent' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  wake: { foreground: 'wake', background: 'wakeContainer' },
  leave: { foreground: 'leave', background: 'leaveContainer' },
  headsup: { foreground: 'headsup', background: 'headsupContainer' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;
