import type { FeedPage } from '@runut/domain/sync/feed';
import { z } from 'zod';
import { userReply } from '../auth/replies';
import {
  deliveryReply,
  holdReply,
  lotReply,
  orchardReply,
  packingHouseReply,
  photoReply,
  shipmentReply,
} from '../openapi/records';
import { shapeOf } from '../openapi/shape';

const changed = shapeOf<FeedPage['changed']>()({
  orchards: orchardReply.array().optional(),
  packingHouses: packingHouseReply.array().optional(),
  holds: holdReply.array().optional(),
  shipments: shipmentReply.array().optional(),
  deliveries: deliveryReply.array().optional(),
  lots: lotReply.array().optional(),
  photos: photoReply.array().optional(),
});

export const feedPageReply = shapeOf<FeedPage>()({
  reset: z
    .enum(['access', 'restored'])
    .nullable()
    .describe('Why this page starts a full pull: a new role or region, or a restored backup.'),
  changed: changed.describe('A record may come twice, and before the one that it belongs to.'),
  deleted: z.partialRecord(changed.keyof(), z.array(z.guid())),
  total: z.int().nullable().describe('The size of the whole pull, on the first of several pages.'),
  hasMore: z.boolean(),
  nextCursor: z.string().describe('Use it at once while `hasMore`, otherwise at the next sync.'),
  user: userReply,
}).meta({ id: 'FeedPage' });
