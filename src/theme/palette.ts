/** Raw colors, from the lightest shade to the darkest. Only `colors.ts` reads them. */
export const palette = {
  white: '#FFFFFF',
  paper: {
    50: '#FFFCF5',
    100: '#F7F2E8',
    150: '#F4EFE6',
    200: '#EEE7D9',
    300: '#E3DAC8',
    500: '#968C7B',
    700: '#635C52',
    900: '#211D19',
  },
  ink: {
    300: '#B0B2BF',
    500: '#666C82',
    700: '#2D3243',
    750: '#252938',
    800: '#1B1E2A',
    900: '#12141D',
  },
  green: {
    100: '#DFEDE6',
    300: '#86CDBB',
    700: '#1F6A5E',
    900: '#1B3632',
    950: '#10201C',
  },
  red: { 100: '#F7E1D9', 300: '#F2A08E', 700: '#A63D2A', 900: '#3C221E' },
  amber: { 100: '#F8E9C8', 300: '#EBC67F', 700: '#7A4E0B', 900: '#372C18' },
  gold: { 100: '#FBEBC8', 300: '#F2BC5E', 700: '#94590A', 900: '#3A2E16' },
  blue: { 100: '#DDEAF4', 300: '#92C1E6', 700: '#2C6490', 900: '#1C2F42' },
  purple: { 100: '#EFE2F1', 300: '#D3A9DD', 700: '#7B4A88', 900: '#33243A' },
};
