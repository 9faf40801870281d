import type { OrchardFields } from '@runut/domain/orchard/orchard';
import type { PackingHouseFields } from '@runut/domain/packing-house/packing-house';

// The places are around Parigi Moutong, Central Sulawesi. The people, firms and numbers are made up.

const SITI = {
  grower: 'siti',
  ownerName: 'Siti Rahmawati',
  ownerIdNo: '7208990000000001',
} as const;
const WAYAN = {
  grower: 'wayan',
  ownerName: 'I Wayan Sudarma',
  ownerIdNo: '7208990000000002',
} as const;

const fix = (lat: number, lng: number, accuracyM: number | null) => ({ lat, lng, accuracyM });

export const ORCHARDS = {
  lembah: {
    ...SITI,
    name: 'Kebun Lembah Hijau',
    gaccRegNo: 'ID-ST-OR-000123',
    commodity: 'durian',
    areaHa: 4.5,
    // Where the dev panel's phone stands, so that a photo taken there is an honest one.
    ...fix(-0.812345, 120.176543, 8),
  },
  montong: {
    ...SITI,
    name: 'Kebun Montong Torue',
    gaccRegNo: 'ID-ST-OR-000131',
    commodity: 'durian',
    areaHa: 3.2,
    ...fix(-0.981207, 120.287412, 6),
  },
  manggis: {
    ...SITI,
    name: 'Kebun Manggis Binangga',
    gaccRegNo: 'ID-ST-OR-000207',
    commodity: 'mangosteen',
    areaHa: 1.8,
    ...fix(-0.772146, 120.110238, 12),
  },
  salak: {
    ...SITI,
    name: 'Kebun Salak Manis',
    gaccRegNo: 'ID-ST-OR-000288',
    commodity: 'salak',
    areaHa: 1.25,
    ...fix(-0.868431, 120.171905, 85),
  },
  tolai: {
    ...WAYAN,
    name: 'Kebun Tolai Makmur',
    gaccRegNo: 'ID-ST-OR-000342',
    commodity: 'durian',
    areaHa: 6,
    ...fix(-1.013458, 120.339127, 5),
  },
  sausu: {
    ...WAYAN,
    name: 'Kebun Sausu Indah',
    gaccRegNo: 'ID-ST-OR-000419',
    commodity: 'durian',
    areaHa: 0.75,
    ...fix(-1.0712, 120.4186, null),
  },
} as const satisfies Record<string, OrchardFields & { grower: string }>;

export const HOUSES = {
  parigi: {
    name: 'PT Buah Teluk Tomini',
    regNo: 'KEMTAN RI PH-72-08-9001-0126',
    addressText: 'Jl. Trans Sulawesi Km 4, Parigi, Parigi Moutong',
    contactName: 'Budi Santoso',
    ...fix(-0.838712, 120.181164, 7),
  },
  palu: {
    name: 'PT Buah Teluk Tomini, Unit Pantoloan',
    regNo: 'KEMTAN RI PH-72-71-9002-0326',
    addressText: 'Jl. Samudera 18, Pantoloan, Palu',
    contactName: 'Nurul Hidayah',
    ...fix(-0.706528, 119.862371, 9),
  },
} satisfies Record<string, PackingHouseFields>;
