import { quantity } from './numbers';

export const weightKg = quantity({ max: 10_000_000, decimals: 3 });

export const toGrams = (kg: number): number => Math.round(kg * 1000);

/** Adds in whole grams, so that a total shows no floating-point dust. */
export const sumKg = (weights: readonly number[]): number =>
  weights.reduce((grams, kg) => grams + toGrams(kg), 0) / 1000;
