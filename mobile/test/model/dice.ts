import fc from 'fast-check';

/** Choices that a seed repeats. */
export function diceFor(seed) {
  const [stream] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  const below = (bound) => stream.next().value % bound;
  const oneOf = (items) => items[below(Math.max(items.length, 1))];
  return {
    below,
    oneOf,
    oneIn: (times) => below(times) === 0,
    /** One key of an object, each as likely as its value says. */
    weighted: (weights) =>
      oneOf(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
  };
}
