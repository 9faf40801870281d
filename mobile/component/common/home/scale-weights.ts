const UNITS = [
  { unit: 'kg', kgEach: 1 },
  { unit: 'tonnes', kgEach: 1000 },
  { unit: 'kilotonnes', kgEach: 1_000_000 },
] as const;

/** Weights in the one unit that keeps each to about three digits, which is what fits over a bar. */
export function scaleWeights<Weighed extends { kg: number }>(weights: readonly Weighed[]) {
  const heaviest = Math.max(...weights.map(({ kg }) => kg));
  const { unit, kgEach } = UNITS.find((each) => heaviest < each.kgEach * 1000) ?? UNITS[2];
  const bars = weights.map((weight) => {
    const exact = weight.kg / kgEach;
    // A small harvest beside a large one must not read as none.
    const value = exact === 0 ? 0 : Math.max(0.1, Number(exact.toFixed(exact < 10 ? 1 : 0)));
    return { ...weight, value };
  });
  return { unit, bars };
}
