import { sortBy, sortByStart } from '../sortBy';
import {
  compilePatterns,
  findMatches,
  type Match,
  type PatternSet,
} from './patterns';
import { type ParseContext, type Role, setRole, type Span } from './token';

export type Rule<T> = {
  source: string;
  /** Returns null to decline the match. */
  read: (match: Match, context: ParseContext) => T | null;
};

type RuleSet<T> = { rules: Rule<T>[]; patterns: PatternSet };

export function createRule<T>(source: string, read: Rule<T>['read']): Rule<T> {
  return { source, read };
}

export function compileRules<T>(rules: Rule<T>[]): RuleSet<T> {
  return {
    rules,
    patterns: compilePatterns(...rules.map((rule) => rule.source)),
  };
}

/** Applies the rules in order, and claims each accepted match for `role`. */
export function applyRules<T extends object>(
  context: ParseContext,
  role: Role,
  { rules, patterns }: RuleSet<T>,
): (T & Span)[] {
  const matches = findMatches(context.tokens, patterns);
  const mentions: (T & Span)[] = [];
  for (const match of sortBy(matches, ({ patternIndex, start }) => [
    patternIndex,
    start,
  ])) {
    if (match.tokens.some((token) => token.role !== null)) continue;
    const value = rules[match.patternIndex]?.read(match, context);
    if (!value) continue;
    const mention = { start: match.start, end: match.end, ...value };
    setRole(context.tokens, mention, role);
    mentions.push(mention);
  }
  return sortByStart(mentions);
}
