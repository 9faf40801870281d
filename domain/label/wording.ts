import { LANGUAGES, type Trilingual } from '../languages';

// Every fixed word of the label and of its public page. The translations are model-written, so an
// agency should confirm them. After a change to LABEL_WORDS or CAPTIONS, run `npm run fonts -w dev`.

export const LABEL_WORDS = {
  toChina: {
    en: "Exported to the People's Republic of China",
    id: 'Diekspor ke Republik Rakyat Tiongkok',
    zh: '输往中华人民共和国',
  },
  toElsewhere: { en: 'Product of Indonesia', id: 'Produk Indonesia', zh: '印度尼西亚产品' },
  indonesia: { en: 'Indonesia', id: 'Indonesia', zh: '印度尼西亚' },
  scan: { en: 'Verify', id: 'Periksa', zh: '查验' },
  draft: { en: 'DRAFT', id: 'DRAF', zh: '草稿' },
  qrCode: { en: 'QR code', id: 'Kode QR', zh: '二维码' },
  noSerial: { en: 'No serial yet', id: 'Belum ada nomor seri', zh: '尚无序列号' },
} satisfies Record<string, Trilingual>;

export const CAPTIONS = {
  commodity: { en: 'Commodity', id: 'Komoditas', zh: '品名' },
  netWeight: { en: 'Net weight', id: 'Berat bersih', zh: '净重' },
  lotCode: { en: 'Lot code', id: 'Kode lot', zh: '批号' },
  harvestDate: { en: 'Harvest date', id: 'Tgl. panen', zh: '采收日期' },
  orchard: { en: 'Orchard', id: 'Kebun', zh: '果园名称' },
  gaccRegNo: { en: 'GACC no.', id: 'No. GACC', zh: '果园注册号' },
  packingHouse: { en: 'Packing house', id: 'Rumah kemas', zh: '包装厂' },
  houseRegNo: { en: 'Reg. no.', id: 'No. registrasi', zh: '包装厂注册号' },
  origin: { en: 'Origin', id: 'Asal', zh: '产地' },
  destination: { en: 'Destination', id: 'Tujuan', zh: '目的地' },
  boxes: { en: 'Boxes', id: 'Kotak', zh: '箱号' },
} satisfies Record<string, Trilingual>;

export const PAGE_WORDS = {
  title: { en: 'Export label check', id: 'Cek label ekspor', zh: '出口标签查验' },
  label: { en: 'On the label', id: 'Pada label', zh: '标签信息' },
  shipment: { en: 'Shipment', id: 'Pengiriman', zh: '货运信息' },
  timeline: { en: 'History', id: 'Riwayat', zh: '追溯记录' },
  serial: { en: 'Serial', id: 'Nomor seri', zh: '序列号' },
  container: { en: 'Container', id: 'Kontainer', zh: '集装箱号' },
  seal: { en: 'Seal', id: 'Segel', zh: '铅封号' },
  harvested: { en: 'Harvested', id: 'Dipanen', zh: '采收' },
  submitted: { en: 'Submitted for QC', id: 'Diajukan untuk QC', zh: '报检' },
  passed: { en: 'Passed QC', id: 'Lulus QC', zh: '检验合格' },
  another: { en: 'Check a label', id: 'Periksa label', zh: '查验标签' },
  check: { en: 'Check', id: 'Periksa', zh: '查验' },
} satisfies Record<string, Trilingual>;

/** What the public page opens with, and what it tells the reader to do next. */
export const VERDICTS = {
  passed: {
    heading: { en: 'Passed quarantine QC', id: 'Lulus QC karantina', zh: '已通过检疫质检' },
    advice: {
      en: 'Compare the facts below with the box.',
      id: 'Cocokkan data di bawah dengan kotaknya.',
      zh: '请核对以下信息与包装箱是否一致。',
    },
  },
  held: {
    heading: { en: 'On hold', id: 'Sedang ditahan', zh: '已暂停放行' },
    advice: {
      en: 'Contact the agency before accepting this shipment.',
      id: 'Hubungi instansi karantina sebelum menerima kiriman ini.',
      zh: '接收该批货物前，请先联系检疫机构。',
    },
  },
  unknown: {
    heading: { en: 'Label not found', id: 'Label tidak ditemukan', zh: '未查到该标签' },
    advice: {
      en: 'Check the serial. If it is right, this is not an official label.',
      id: 'Periksa nomor serinya. Jika sudah benar, label ini tidak resmi.',
      zh: '请核对序列号。如无误，则该标签不是官方标签。',
    },
  },
  blank: {
    heading: PAGE_WORDS.title,
    advice: {
      en: 'Type the serial at the foot of the label.',
      id: 'Ketik nomor seri di bagian bawah label.',
      zh: '请输入标签底部的序列号。',
    },
  },
  limited: {
    heading: { en: 'Too many tries', id: 'Terlalu banyak percobaan', zh: '查询次数过多' },
    advice: {
      en: 'Many unknown serials came from your network. Try again in a few minutes.',
      id: 'Banyak nomor seri tak dikenal dari jaringan Anda. Coba lagi beberapa menit lagi.',
      zh: '您的网络查询了过多未知序列号，请几分钟后再试。',
    },
  },
  unavailable: {
    heading: { en: 'Cannot check right now', id: 'Belum dapat diperiksa', zh: '暂时无法查验' },
    advice: {
      en: 'The fault is ours, not the label’s. Try again in a minute.',
      id: 'Gangguan ada pada kami, bukan pada label. Coba lagi sebentar lagi.',
      zh: '系统暂时故障，与标签无关，请稍后再试。',
    },
  },
} satisfies Record<string, Record<'heading' | 'advice', Trilingual>>;

/** `Mangosteen / Manggis / 山竹`. A word that two languages share stands once. */
export const inAllLanguages = (words: Trilingual): string =>
  [...new Set(LANGUAGES.map((language) => words[language]))].join(' / ');
