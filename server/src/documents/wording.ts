import { CAPTIONS, PAGE_WORDS, VERDICTS } from '@runut/domain/label/wording';
import type { Trilingual } from '@runut/domain/languages';
import type { QcStatus } from '@runut/domain/shipment/qc';

// A list travels to the buyer and to customs, so it is trilingual like the label, and shares its
// captions. The translations are model-written.

export const WORDS = {
  ...CAPTIONS,
  container: PAGE_WORDS.container,
  seal: PAGE_WORDS.seal,
  onHold: VERDICTS.held.heading,
  packingList: { en: 'Packing list', id: 'Daftar kemasan', zh: '装箱单' },
  recallList: { en: 'Recall list', id: 'Daftar penarikan', zh: '召回清单' },
  tracedFrom: { en: 'Traced from', id: 'Dirunut dari', zh: '追溯起点' },
  madeOn: { en: 'Made on', id: 'Dibuat pada', zh: '制表日期' },
  buyer: { en: 'Buyer', id: 'Pembeli', zh: '买方' },
  country: { en: 'Country', id: 'Negara', zh: '国家' },
  port: { en: 'Port', id: 'Pelabuhan', zh: '目的港' },
  shipDate: { en: 'Planned ship date', id: 'Rencana kirim', zh: '计划发运日期' },
  qcStatus: { en: 'QC status', id: 'Status QC', zh: '质检状态' },
  hold: { en: 'Hold', id: 'Penahanan', zh: '暂扣' },
  firstBox: { en: 'First box', id: 'Kotak awal', zh: '起始箱号' },
  lastBox: { en: 'Last box', id: 'Kotak akhir', zh: '结束箱号' },
  boxCount: { en: 'Boxes', id: 'Jumlah kotak', zh: '箱数' },
  netKg: { en: 'Net weight (kg)', id: 'Berat bersih (kg)', zh: '净重（千克）' },
  harvestedKg: { en: 'Harvested (kg)', id: 'Dipanen (kg)', zh: '采收量（千克）' },
  claimedKg: { en: 'Claimed (kg)', id: 'Diklaim (kg)', zh: '已申报（千克）' },
  leftKg: { en: 'Left (kg)', id: 'Sisa (kg)', zh: '剩余（千克）' },
  serialStem: { en: 'Serials begin with', id: 'Awalan nomor seri', zh: '序列号前缀' },
  total: { en: 'Total', id: 'Jumlah', zh: '合计' },
} satisfies Record<string, Trilingual>;

export const QC_STATUS_NAMES: Record<QcStatus, Trilingual> = {
  draft: { en: 'Draft', id: 'Draf', zh: '草稿' },
  submitted: { en: 'Submitted', id: 'Diajukan', zh: '已提交' },
  passed: { en: 'Passed', id: 'Lulus', zh: '合格' },
  failed: { en: 'Failed', id: 'Tidak lulus', zh: '不合格' },
  returned: { en: 'Returned', id: 'Dikembalikan', zh: '已退回' },
};
