import type { Color } from '../../constants/theme';

export const TONES = {
  quiet: { ground: 'bg-quiet-soft', color: 'muted' },
  info: { ground: 'bg-info-soft', color: 'info' },
  good: { ground: 'bg-good-soft', color: 'good' },
  warn: { ground: 'bg-warn-soft', color: 'warn' },
  bad: { ground: 'bg-bad-soft', color: 'bad' },
} satisfies Record<string, { ground: string; color: Color }>;

export type Tone = keyof typeof TONES;
