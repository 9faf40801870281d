import { dayInRegion } from '@runut/domain/place/regions';

const DAY_MS = 86_400_000;

export const dayFromNow = (days: number) => dayInRegion('ST', new Date(Date.now() + days * DAY_MS));
