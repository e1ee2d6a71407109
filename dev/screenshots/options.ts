import { parseArgs } from 'node:util';

export type Display = {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
};

export type ScreenshotOptions = {
  nameFilter: RegExp;
  /** The address of a running dev server. Undefined selects a new export. */
  url: string | undefined;
  displays: Display[];
  colorSchemes: ('light' | 'dark')[];
  fontScale: number;
};

const DISPLAYS: Display[] = [
  {
    name: '390x844',
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  {
    name: '320x568',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
];

/** Returns the choice that equals `value`, or every choice if `value` is undefined. */
function selectChoices<Choice extends string>(
  optionName: string,
  choices: Choice[],
  value: string | undefined,
): Choice[] {
  const selection = choices.filter(
    (choice) => value === undefined || choice === value,
  );
  if (selection.length === 0) {
    throw new Error(
      `--${optionName} must be ${choices.join(' or ')}, got ${value}`,
    );
  }
  return selection;
}

export function parseOptions(): ScreenshotOptions {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      url: { type: 'string' },
      size: { type: 'string' },
      scheme: { type: 'string' },
      'font-scale': { type: 'string', default: '1' },
    },
  });
  const sizes = selectChoices(
    'size',
    DISPLAYS.map(({ name }) => name),
    values.size,
  );
  const fontScale = Number(values['font-scale']);
  if (!(fontScale > 0)) {
    throw new Error(
      `--font-scale must be a positive number, got ${values['font-scale']}`,
    );
  }
  return {
    nameFilter: new RegExp(positionals.join('|')),
    url: values.url,
    displays: DISPLAYS.filter(({ name }) => sizes.includes(name)),
    colorSchemes: selectChoices('scheme', ['light', 'dark'], values.scheme),
    fontScale,
  };
}
