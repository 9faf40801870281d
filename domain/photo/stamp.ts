import { roundPoint, writePoint } from '../input/coordinates';
import type { PhotoStamp } from './photo';

interface Moment {
  fix: Pick<PhotoStamp, 'lat' | 'lng' | 'accuracyM' | 'mocked'>;
  at: Date;
  /** Minutes east of UTC. */
  offsetMinutes: number;
  lotCode: string;
}

const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

function withOffset(at: Date, offsetMinutes: number): string {
  const offsetMs = offsetMinutes * 60_000;
  const local = new Date(at.getTime() + offsetMs).toISOString().slice(0, LOCAL_TIME_LENGTH);
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${local}${offsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** Keeps no more digits than the banner shows, so the stored values and the pixels are equal. */
export const makeStamp = ({ fix, at, offsetMinutes, lotCode }: Moment): PhotoStamp => ({
  takenAt: withOffset(at, offsetMinutes),
  ...roundPoint(fix),
  accuracyM: Math.ceil(fix.accuracyM),
  mocked: fix.mocked,
  stampedCode: lotCode,
});

/** The same in every language, since the photo travels to another country. */
const stampedTime = ({ takenAt }: PhotoStamp): string =>
  takenAt.replace('T', ' ').replace(/Z$|(?=[+-]\d\d:\d\d$)/, ' UTC');

export const bannerLines = (stamp: PhotoStamp): string[] => [
  stampedTime(stamp),
  `${writePoint(stamp)} ±${stamp.accuracyM} m`,
  stamp.stampedCode,
];

/** The banner's measures for a picture. They follow its short edge, so it reads alike at any size. */
export function bannerMeasures(picture: { width: number; height: number }) {
  const fontSize = Math.min(picture.width, picture.height) / 24;
  return { fontSize, lineHeight: fontSize * 1.3, padding: fontSize * 0.6 };
}
