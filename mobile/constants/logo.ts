/** Runut's mark on a square of side `size`: an R in one stroke, like a route. */
export const LOGO = {
  size: 48,
  radius: 14,
  stroke: 4.5,
  path: 'M17 35V13h8a6.5 6.5 0 0 1 0 13h-2l8 9',
};
