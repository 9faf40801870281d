import { may } from '@runut/domain/account/permissions';
import { maySeeFinding, type ShipmentFindings } from '@runut/domain/evidence/finding';
import { ok, route } from '../http/route';
import { read } from '../records/resource';
import { shipments } from '../shipments/resources';
import { listDecisions } from './queries';
import { findingsReply } from './reply';
import { standingFindings } from './service';

export const findingRoutes = [
  route({
    method: 'get',
    path: '/shipments/:id/findings',
    summary: 'What the checks find in a shipment now, and what stood at each decision',
    access: 'seeShipments',
    reply: findingsReply,
    bulky: true,
    async handle({ db, user, id }) {
      const findings = await standingFindings(db, await read(db, shipments, user, id));
      return ok({
        items: findings.filter(({ code }) => maySeeFinding(user.role, code)),
        nextCursor: null,
        decisions: may(user.role, 'inspect') ? await listDecisions(db, id) : [],
      } satisfies ShipmentFindings);
    },
  }),
];
