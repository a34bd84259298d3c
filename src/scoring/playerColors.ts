export const PLAYER_COLORS: { value: string; name: string }[] = [
  { value: '#FF7A66', name: 'Coral' },
  { value: '#5AB4FF', name: 'Sky' },
  { value: '#45D0A0', name: 'Mint' },
  { value: '#B196FF', name: 'Lavender' },
  { value: '#FFC145', name: 'Amber' },
  { value: '#FF8FC7', name: 'Pink' },
  { value: '#B5DC4E', name: 'Lime' },
  { value: '#3CCFDB', name: 'Aqua' },
  { value: '#D2A679', name: 'Sand' },
  { value: '#A5B1C8', name: 'Slate' },
];

/** Returns the first palette color among those that occur least often in `usedColors`. */
export function getUnusedColor(usedColors: readonly string[]): string {
  const countUses = (color: string): number => usedColors.filter((used) => used === color).length;
  return PLAYER_COLORS.map(({ value }) => value).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

/** Keeps the first occurrence of each color and replaces repeats with colors that nobody prefers. */
export function assignDistinctColors(preferredColors: string[]): string[] {
  const colors: string[] = [];
  for (const color of preferredColors) {
    colors.push(colors.includes(color) ? getUnusedColor([...preferredColors, ...colors]) : color);
  }
  return colors;
}
