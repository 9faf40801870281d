import type { ORCHARDS } from './places';

export interface Harvest {
  orchard: keyof typeof ORCHARDS;
  daysAgo: number;
  kg: number;
  photos?: number;
  /** Where the photos were taken, if not at the lot's own orchard. */
  photographedAt?: keyof typeof ORCHARDS;
  notes?: string;
}

/** The lots that the shipments take from. */
export const RECENT = {
  lembah9: { orchard: 'lembah', daysAgo: 9, kg: 2450, photos: 2 },
  tolai9: { orchard: 'tolai', daysAgo: 9, kg: 2900 },
  manggis8: { orchard: 'manggis', daysAgo: 8, kg: 980 },
  lembah6: { orchard: 'lembah', daysAgo: 6, kg: 2200, photos: 3, notes: 'Blok A, petik pagi.' },
  montong5: { orchard: 'montong', daysAgo: 5, kg: 1850 },
  tolai4: { orchard: 'tolai', daysAgo: 4, kg: 1700 },
  sausu3: { orchard: 'sausu', daysAgo: 3, kg: 900, photos: 2, photographedAt: 'tolai' },
  sausu2: { orchard: 'sausu', daysAgo: 2, kg: 750, photos: 0 },
  montong2: { orchard: 'montong', daysAgo: 2, kg: 1480, photos: 2 },
  salak1: { orchard: 'salak', daysAgo: 1, kg: 412.5 },
  lembah0: { orchard: 'lembah', daysAgo: 0, kg: 1250, photos: 2, notes: 'Blok C, dekat sungai.' },
} satisfies Record<string, Harvest>;

/** The rest of a season that is nearing its peak. */
export const EARLIER: Harvest[] = [
  { orchard: 'lembah', daysAgo: 49, kg: 860 },
  { orchard: 'tolai', daysAgo: 45, kg: 1100 },
  { orchard: 'montong', daysAgo: 42, kg: 1340 },
  { orchard: 'lembah', daysAgo: 35, kg: 1920 },
  { orchard: 'tolai', daysAgo: 35, kg: 1650 },
  { orchard: 'manggis', daysAgo: 28, kg: 640 },
  { orchard: 'montong', daysAgo: 28, kg: 2150 },
  { orchard: 'tolai', daysAgo: 28, kg: 2300 },
  { orchard: 'lembah', daysAgo: 21, kg: 2380, notes: 'Hujan deras, panen berhenti siang hari.' },
  { orchard: 'tolai', daysAgo: 21, kg: 2050 },
  { orchard: 'montong', daysAgo: 14, kg: 1760 },
  { orchard: 'lembah', daysAgo: 14, kg: 2240 },
  { orchard: 'tolai', daysAgo: 14, kg: 2700 },
];
