import { parseArgs } from 'node:util';

export type Display = {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
};

export type ScreenshotOptions = {
  nameFilter: RegExp;
  /** The address of a running dev server. Undefined selects a new export. */
  url: string | undefined;
  displays: Display[];
  colorSchemes: ('light' | 'dark')[];
  /** Undefined for the default text size. */
  fontScale: string | undefined;
};

const DISPLAYS: Record<string, Display> = {
  '390x844': {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  '320x568': {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
};

const COLOR_SCHEMES = { light: 'light', dark: 'dark' } as const;

/** Returns the choice called `key`, or every choice if `key` is undefined. */
function selectChoices<Choice>(
  optionName: string,
  choices: Record<string, Choice>,
  key: string | undefined,
): Choice[] {
  if (key === undefined) return Object.values(choices);
  const choice = choices[key];
  if (!choice) {
    throw new Error(
      `--${optionName} must be ${Object.keys(choices).join(' or ')}, got ${key}`,
    );
  }
  return [choice];
}

export function parseOptions(): ScreenshotOptions {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      url: { type: 'string' },
      size: { type: 'string' },
      scheme: { type: 'string' },
      'font-scale': { type: 'string' },
    },
  });
  return {
    nameFilter: new RegExp(positionals.join('|')),
    url: values.url,
    displays: selectChoices('size', DISPLAYS, values.size),
    colorSchemes: selectChoices('scheme', COLOR_SCHEMES, values.scheme),
    fontScale: values['font-scale'],
  };
}
