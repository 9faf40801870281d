import type { QcStatus } from '@runut/domain/shipment/qc';
import type { RECENT } from './harvests';
import type { HOUSES } from './places';

export interface Container {
  house: keyof typeof HOUSES;
  containerNo: string;
  sealNo: string;
  buyerName: string;
  destPort: string;
  kgPerBox: number;
  loads: [lot: keyof typeof RECENT, boxes: number][];
  qcStatus: QcStatus;
  qcReason?: string;
  boxesPerLabel?: number;
}

const TO_QINZHOU = { buyerName: 'Guangxi Lianguo Trading Co.', destPort: 'Qinzhou' };
const TO_NANSHA = { buyerName: '广州鲜果源贸易有限公司', destPort: 'Nansha' };

export const CONTAINERS: Container[] = [
  // The two that passed share Kebun Lembah Hijau, so a recall of it reaches both.
  {
    ...TO_QINZHOU,
    house: 'parigi',
    containerNo: 'CSQU3054383',
    sealNo: 'BKI-720841',
    kgPerBox: 18,
    loads: [
      ['lembah9', 130],
      ['tolai9', 160],
    ],
    qcStatus: 'passed',
  },
  {
    ...TO_NANSHA,
    house: 'palu',
    containerNo: 'TRIU8124607',
    sealNo: 'BKI-720856',
    kgPerBox: 8,
    loads: [['manggis8', 120]],
    qcStatus: 'failed',
    qcReason: 'Kutu putih hidup ditemukan pada 4 dari 30 kotak sampel.',
  },
  {
    ...TO_NANSHA,
    house: 'parigi',
    containerNo: 'SEGU9472157',
    sealNo: 'BKI-720873',
    kgPerBox: 18,
    loads: [
      ['lembah6', 100],
      ['montong5', 100],
    ],
    qcStatus: 'passed',
    boxesPerLabel: 20,
  },
  {
    ...TO_QINZHOU,
    house: 'parigi',
    containerNo: 'OTPU6330989',
    sealNo: 'BKI-720890',
    kgPerBox: 18,
    loads: [['tolai4', 90]],
    qcStatus: 'returned',
    qcReason: 'Nomor segel tidak sama dengan segel di kontainer. Mohon diperbaiki.',
  },
  // Suspicious: a wrong check digit, and more fruit than its doubtful lots hold.
  {
    ...TO_QINZHOU,
    house: 'palu',
    containerNo: 'TEMU9157344',
    sealNo: 'BKI-720898',
    kgPerBox: 18,
    loads: [
      ['sausu3', 140],
      ['sausu2', 40],
    ],
    qcStatus: 'submitted',
  },
  {
    ...TO_NANSHA,
    house: 'parigi',
    containerNo: 'CXRU1588424',
    sealNo: 'BKI-720904',
    kgPerBox: 18,
    loads: [['montong2', 80]],
    qcStatus: 'submitted',
  },
  {
    ...TO_QINZHOU,
    house: 'palu',
    containerNo: 'SZLU9206715',
    sealNo: 'BKI-720917',
    kgPerBox: 10,
    loads: [['salak1', 40]],
    qcStatus: 'draft',
  },
];
