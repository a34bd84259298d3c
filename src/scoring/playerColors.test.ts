import { assignDistinctColors, getUnusedColor, PLAYER_COLORS } from './playerColors';

const PALETTE = PLAYER_COLORS.map(({ value }) => value);
const [CORAL, SKY, MINT, LAVENDER] = PALETTE;

describe('getUnusedColor', () => {
  it('returns the first unused color', () => {
    expect(getUnusedColor([CORAL, MINT])).toBe(SKY);
  });

  it('returns the least used color when all are in use', () => {
    expect(getUnusedColor([...PALETTE, CORAL, SKY])).toBe(MINT);
  });
});

describe('assignDistinctColors', () => {
  it('replaces repeats without taking a color that a later player prefers', () => {
    expect(assignDistinctColors([CORAL, CORAL, SKY, CORAL])).toEqual([CORAL, MINT, SKY, LAVENDER]);
  });
});
