import { applyRules, compileRules, createRule } from '../tokens/rules';
import { isContentWord, type ParseContext, type Span } from '../tokens/token';

type Phrase = {
  /** `dailyWithEnd` ("for the next 3 days") is `end` too when other words give the days. */
  type:
    | 'daily'
    | 'weekly'
    | 'recurring'
    | 'once'
    | 'dailyWithEnd'
    | 'end'
    | 'month'
    | 'thisWeek'
    | 'nextWeek';
};

export type RepeatPhrase = Phrase & Span;

const PATTERNS_BY_TYPE: [Phrase['type'], string[]][] = [
  [
    'dailyWithEnd',
    [
      'for? the next|coming|following <number>|few|couple of? day|week|month|mornings|nights',
      'for next <number> day|week|month|mornings|nights',
      'for the next|whole|entire week|month|year',
      'for? the rest|remainder of the|this week|month|year',
      'all this? week|month long?',
      'for? <number> day in a row',
    ],
  ],
  [
    'daily',
    [
      'every|all single? day of the week',
      '7 day a|per week',
      'all 7 day',
      'once a|per day',
      'on a daily basis',
      'every single? day|morning|afternoon|evening|night',
      'daily|nightly|mornings|afternoons|evenings|nights',
    ],
  ],
  [
    'weekly',
    ['on a weekly basis', 'of? every week', 'once a|per week', 'weekly'],
  ],
  [
    'once',
    [
      'that|which? does|do|should? not|doesnt|dont|non|no repeat|repeating|recurring',
    ],
  ],
  ['recurring', ['repeat|repeating|recurring']],
  [
    'end',
    [
      'until|through the? end of the|this|next? week|month|year|term|semester|summer|winter|<month>',
      'until|through|during|throughout next? week|month|year|<month>',
      'for|in|during the month of <month>',
      'for the rest of <month>',
      'this month|year|semester|term',
    ],
  ],
  ['month', ['in <month>', 'next month|year']],
  ['thisWeek', ['of? this week']],
  ['nextWeek', ['of? the? next|following week']],
];

const PHRASE_RULES = compileRules<Phrase>([
  ...PATTERNS_BY_TYPE.flatMap(([type, sources]) =>
    sources.map((source) => createRule(source, () => ({ type }))),
  ),
  // "Meal prep for the week" is a label.
  createRule('for the week|month', ({ start }, { tokens }) =>
    isContentWord(tokens[start - 1]) ? null : { type: 'dailyWithEnd' },
  ),
  // "All day" is a length.
  createRule('all the? day', ({ tokens }) =>
    tokens.some(({ text }) => /^days$/i.test(text)) ? { type: 'daily' } : null,
  ),
  // "Every 6 am" leaves the time unclaimed.
  createRule('every <number>|<clock>|noon|midnight', ({ start }) => ({
    type: 'daily',
    end: start + 1,
  })),
]);

/** Finds the phrases that say how often, and in which weeks, an alarm rings. */
export function findRepeatPhrases(context: ParseContext): RepeatPhrase[] {
  return applyRules(context, 'day', PHRASE_RULES);
}
