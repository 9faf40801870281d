import { REGIONS, type RegionCode } from '@runut/domain/place/regions';
import { LOCALES, type ConsoleLanguage } from './language';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const ZONES = { 420: 'WIB', 480: 'WITA', 540: 'WIT' };

/** Times as they are in the sysadmin's own province. */
export function clockOf(region: RegionCode, language: ConsoleLanguage) {
  const { offsetMinutes } = REGIONS[region];
  const offsetMs = offsetMinutes * MINUTE_MS;
  const startOf = (day: string) => new Date(Date.parse(day) - offsetMs);
  const formatter = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone: 'UTC' });
    return (instant: string) => format.format(Date.parse(instant) + offsetMs);
  };
  return {
    zone: ZONES[offsetMinutes],
    day: formatter({ dateStyle: 'medium' }),
    time: formatter({ timeStyle: 'medium' }),
    startOf,
    endOf: (day: string) => new Date(startOf(day).getTime() + DAY_MS),
  };
}
