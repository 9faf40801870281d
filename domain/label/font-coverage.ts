const OUTSIDE_FONT =
  /[^\u0020-\u007e\u00a0-\u00ff\u2013\u2018\u2019\u3001\u3002\u4e00-\u9fef\uff01-\uff5e]/u;

/** The first character that the label font cannot draw. */
export const firstUnprintable = (text: string): string | undefined => OUTSIDE_FONT.exec(text)?.[0];
