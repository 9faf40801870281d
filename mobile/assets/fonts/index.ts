// Written by `npm run fonts -w dev`. The faces are cut from Noto Sans SC: see OFL.txt.
import bold from './bold.ttf';
import captions from './captions.ttf';
import common from './common.ttf';
import symbols from './symbols.ttf';
import rare1 from './rare1.ttf';
import rare2 from './rare2.ttf';
import rare3 from './rare3.ttf';
import rare4 from './rare4.ttf';
import rare5 from './rare5.ttf';
import rare6 from './rare6.ttf';
import rare7 from './rare7.ttf';
import rare8 from './rare8.ttf';
import rare9 from './rare9.ttf';
import rare10 from './rare10.ttf';
import rare11 from './rare11.ttf';
import rare12 from './rare12.ttf';
import rare13 from './rare13.ttf';
import rare14 from './rare14.ttf';
import rare15 from './rare15.ttf';
import rare16 from './rare16.ttf';

export const FONT_FILES = {
  bold,
  captions,
  common,
  symbols,
  rare1,
  rare2,
  rare3,
  rare4,
  rare5,
  rare6,
  rare7,
  rare8,
  rare9,
  rare10,
  rare11,
  rare12,
  rare13,
  rare14,
  rare15,
  rare16,
};
