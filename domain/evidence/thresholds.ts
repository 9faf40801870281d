import type { Commodity } from '../orchard/commodity';

// Every number that decides whether a finding is raised. docs/evidence.md lists them for officers.

/** Tonnes a hectare in twelve months. Rough ceilings, above a good year, for an agency to tune. */
export const YIELD_CEILING_T_PER_HA: Partial<Record<Commodity, number>> = {
  durian: 30,
  mangosteen: 20,
  salak: 50,
  banana: 80,
};

/** An orchard may be this many times as long as it is wide, with its pin at one corner. */
export const ORCHARD_ELONGATION = 4;

/** Fruit is often gathered, and photographed, at a road or shed just outside the orchard. */
export const ROADSIDE_M = 200;

/** A vaguer pin earns no more room than this, or it would excuse a photo taken anywhere. */
export const MAX_PIN_ALLOWANCE_M = 3000;

/** Calendar days, either way, between a photo and its lot's harvest date. */
export const MAX_DAYS_FROM_HARVEST = 3;

/** How far a phone's clock may run ahead of the server's. */
export const MAX_CLOCK_LEAD_MINUTES = 10;
