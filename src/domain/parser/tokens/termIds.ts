/** The id of a word that no pattern mentions. */
export const UNKNOWN_TERM_ID = 0;

// Filled as patterns are compiled at module load, so that matching compares integers.
const idsByTerm = new Map<string, number>();

export function registerTerm(term: string): number {
  const termId = idsByTerm.get(term) ?? idsByTerm.size + 1;
  idsByTerm.set(term, termId);
  return termId;
}

export function getTermId(term: string): number {
  return idsByTerm.get(term) ?? UNKNOWN_TERM_ID;
}
