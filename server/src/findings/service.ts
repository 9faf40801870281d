import { hash } from 'node:crypto';
import { examine } from '@runut/domain/evidence/examine';
import type { Finding } from '@runut/domain/evidence/finding';
import type { Shipment } from '@runut/domain/shipment/shipment';
import type { Queryable } from '../database/database';
import { gatherFacts } from './queries';

// Short enough that a decision can name every finding of the largest shipment in one request.
const KEY_LENGTH = 16;

/** Every finding that stands now, as an officer of the shipment's region may see it. */
export async function standingFindings(db: Queryable, shipment: Shipment): Promise<Finding[]> {
  return examine(shipment, await gatherFacts(db, shipment)).map((observation) => ({
    key: hash('sha256', JSON.stringify(observation), 'base64url').slice(0, KEY_LENGTH),
    ...observation,
  }));
}
