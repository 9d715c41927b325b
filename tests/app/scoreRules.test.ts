import { isValidScore } from '@hanewa/mobile/utils/score';
import vectors from '@hanewa/shared/score-vectors.json';

describe.each(vectors)('a game to $targetPoints with a cap of $pointCap', (vector) => {
  test.each(vector.valid)('accepts %d-%d for either team', (high, low) => {
    expect(isValidScore({ a: high, b: low }, vector)).toBe(true);
    expect(isValidScore({ a: low, b: high }, vector)).toBe(true);
  });

  test.each(vector.invalid)('rejects %d-%d for either team', (high, low) => {
    expect(isValidScore({ a: high, b: low }, vector)).toBe(false);
    expect(isValidScore({ a: low, b: high }, vector)).toBe(false);
  });
});
