import kit_en from './kit/en.json';
import shell_en from './shell/en.json';
import orchard_en from './orchard/en.json';
import packing_en from './packing/en.json';
import labels_en from './labels/en.json';
import evidence_en from './evidence/en.json';
import sync_en from './sync/en.json';
import kit_id from './kit/id.json';
import shell_id from './shell/id.json';
import orchard_id from './orchard/id.json';
import packing_id from './packing/id.json';
import labels_id from './labels/id.json';
import evidence_id from './evidence/id.json';
import sync_id from './sync/id.json';
import kit_zh from './kit/zh.json';
import shell_zh from './shell/zh.json';
import orchard_zh from './orchard/zh.json';
import packing_zh from './packing/zh.json';
import labels_zh from './labels/zh.json';
import evidence_zh from './evidence/zh.json';
import sync_zh from './sync/zh.json';

export const TEXTS = {
  en: {
    ...kit_en,
    ...shell_en,
    ...orchard_en,
    ...packing_en,
    ...labels_en,
    ...evidence_en,
    ...sync_en,
  },
  id: {
    ...kit_id,
    ...shell_id,
    ...orchard_id,
    ...packing_id,
    ...labels_id,
    ...evidence_id,
    ...sync_id,
  },
  zh: {
    ...kit_zh,
    ...shell_zh,
    ...orchard_zh,
    ...packing_zh,
    ...labels_zh,
    ...evidence_zh,
    ...sync_zh,
  },
};
