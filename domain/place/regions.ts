import { z } from 'zod';
import { dayAtOffset } from '../input/calendar';

// Minutes east of UTC. Indonesia has no daylight saving time.
const WIB = 420;
const WITA = 480;
const WIT = 540;

/** Indonesia's provinces by ISO 3166-2 code. The Chinese names are mostly from iso-codes and CLDR. */
export const REGIONS = {
  AC: { name: 'Aceh', zh: '亚齐省', offsetMinutes: WIB },
  SU: { name: 'Sumatera Utara', zh: '北苏门答腊省', offsetMinutes: WIB },
  SB: { name: 'Sumatera Barat', zh: '西苏门答腊省', offsetMinutes: WIB },
  RI: { name: 'Riau', zh: '廖内省', offsetMinutes: WIB },
  JA: { name: 'Jambi', zh: '占碑省', offsetMinutes: WIB },
  SS: { name: 'Sumatera Selatan', zh: '南苏门答腊省', offsetMinutes: WIB },
  BE: { name: 'Bengkulu', zh: '明古鲁省', offsetMinutes: WIB },
  LA: { name: 'Lampung', zh: '楠榜省', offsetMinutes: WIB },
  BB: { name: 'Kepulauan Bangka Belitung', zh: '邦加-勿里洞省', offsetMinutes: WIB },
  KR: { name: 'Kepulauan Riau', zh: '廖内群岛省', offsetMinutes: WIB },
  JK: { name: 'Daerah Khusus Ibukota Jakarta', zh: '雅加达', offsetMinutes: WIB },
  JB: { name: 'Jawa Barat', zh: '西爪哇省', offsetMinutes: WIB },
  JT: { name: 'Jawa Tengah', zh: '中爪哇省', offsetMinutes: WIB },
  YO: { name: 'Daerah Istimewa Yogyakarta', zh: '日惹特区', offsetMinutes: WIB },
  JI: { name: 'Jawa Timur', zh: '东爪哇省', offsetMinutes: WIB },
  BT: { name: 'Banten', zh: '万丹省', offsetMinutes: WIB },
  BA: { name: 'Bali', zh: '巴厘省', offsetMinutes: WITA },
  NB: { name: 'Nusa Tenggara Barat', zh: '西努沙登加拉省', offsetMinutes: WITA },
  NT: { name: 'Nusa Tenggara Timur', zh: '东努沙登加拉省', offsetMinutes: WITA },
  KB: { name: 'Kalimantan Barat', zh: '西加里曼丹省', offsetMinutes: WIB },
  KT: { name: 'Kalimantan Tengah', zh: '中加里曼丹省', offsetMinutes: WIB },
  KS: { name: 'Kalimantan Selatan', zh: '南加里曼丹省', offsetMinutes: WITA },
  KI: { name: 'Kalimantan Timur', zh: '东加里曼丹省', offsetMinutes: WITA },
  KU: { name: 'Kalimantan Utara', zh: '北加里曼丹省', offsetMinutes: WITA },
  SA: { name: 'Sulawesi Utara', zh: '北苏拉威西省', offsetMinutes: WITA },
  ST: { name: 'Sulawesi Tengah', zh: '中苏拉威西省', offsetMinutes: WITA },
  SN: { name: 'Sulawesi Selatan', zh: '南苏拉威西省', offsetMinutes: WITA },
  SG: { name: 'Sulawesi Tenggara', zh: '东南苏拉威西省', offsetMinutes: WITA },
  GO: { name: 'Gorontalo', zh: '哥伦打洛省', offsetMinutes: WITA },
  SR: { name: 'Sulawesi Barat', zh: '西苏拉威西省', offsetMinutes: WITA },
  MA: { name: 'Maluku', zh: '马鲁古省', offsetMinutes: WIT },
  MU: { name: 'Maluku Utara', zh: '北马鲁古省', offsetMinutes: WIT },
  PA: { name: 'Papua', zh: '巴布亚省', offsetMinutes: WIT },
  PB: { name: 'Papua Barat', zh: '西巴布亚省', offsetMinutes: WIT },
  PS: { name: 'Papua Selatan', zh: '南巴布亚省', offsetMinutes: WIT },
  PT: { name: 'Papua Tengah', zh: '中巴布亚省', offsetMinutes: WIT },
  PE: { name: 'Papua Pegunungan', zh: '高地巴布亚省', offsetMinutes: WIT },
  PD: { name: 'Papua Barat Daya', zh: '西南巴布亚省', offsetMinutes: WIT },
} as const;

export type RegionCode = keyof typeof REGIONS;
export const REGION_CODES = Object.keys(REGIONS) as RegionCode[];

export const regionCode = z.string().trim().toUpperCase().pipe(z.enum(REGION_CODES));

/** The calendar date in a province at an instant. */
export const dayInRegion = (region: RegionCode, instant: Date): string =>
  dayAtOffset(instant, REGIONS[region].offsetMinutes);
