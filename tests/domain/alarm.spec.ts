import { getDefaultKind, normalizeLabel } from '~/domain/alarm';

describe('getDefaultKind', () => {
  it.each([
    [0, 'wake'],
    [10, 'wake'],
    [11, 'headsup'],
  ])('maps hour %i to %s', (hour, expectedKind) => {
    expect(getDefaultKind(hour)).toBe(expectedKind);
  });
});

describe('normalizeLabel', () => {
  it('collapses whitespace and control characters', () => {
    expect(normalizeLabel('  Train\n\tto\u0000work ')).toBe('Train to work');
  });

  it('truncates by code points', () => {
    expect(normalizeLabel('🐦'.repeat(61))).toBe('🐦'.repeat(60));
  });

  it('removes a lone surrogate', () => {
    expect(normalizeLabel('Gym \ud83d')).toBe('Gym');
  });
});
