import { randomUUID } from 'node:crypto';
import {
  houseInput,
  lotInput,
  orchardInput,
  photoForm,
  sampleJpeg,
  shipmentInput,
} from '../samples';
import { EVERYONE, GROWERS, OFFICERS, PACKERS, SIGNED_IN } from './cast';

const GROWER = ['grower'];
const PACKER = ['packer'];
const LOCAL_OFFICERS = ['officer', 'otherOfficer'];
const SEE_ORCHARD = [...GROWER, ...LOCAL_OFFICERS];
const SEE_LOT = [...SEE_ORCHARD, 'packer', 'otherPacker'];
const SEE_SHIPMENT = [...PACKER, ...LOCAL_OFFICERS];
const SHIPPING_ROLES = [...PACKERS, ...OFFICERS];

const bare = () => ({});
const sending = (input) => () => ({ body: input() });
const about =
  (kind, body = undefined) =>
  async (make) => ({ id: (await make[kind]()).id, body });
const listing = (kind) => async (make) => ({ shows: (await make[kind]()).id });
const tracing = async (make) => ({ query: { kind: 'shipment', id: (await make.shipment()).id } });
const withRefreshToken = async (make, caller) => ({
  body: { refreshToken: (await make.double(caller)).refreshToken },
});

/**
 * For each API route: whose role may call it, who of them reaches the record, and a good request.
 * A request that `shows` a record is a list, which leaves it out where another call answers 404.
 */
export const API_TABLE = {
  'GET /orchards': [SIGNED_IN, SEE_ORCHARD, listing('orchard')],
  'GET /orchards/:id': [SIGNED_IN, SEE_ORCHARD, about('orchard')],
  'POST /orchards': [GROWERS, GROWERS, sending(orchardInput)],
  'PATCH /orchards/:id': [GROWERS, GROWER, about('orchard', { name: 'Baru' })],
  'DELETE /orchards/:id': [GROWERS, GROWER, about('orchard')],

  'GET /lots': [SIGNED_IN, SEE_LOT, listing('lot')],
  'GET /lots/:id': [SIGNED_IN, SEE_LOT, about('lot')],
  'POST /lots': [GROWERS, GROWER, async (make) => ({ body: lotInput((await make.orchard()).id) })],
  'PATCH /lots/:id': [GROWERS, GROWER, about('lot', { notes: 'Ripe' })],
  'DELETE /lots/:id': [GROWERS, GROWER, about('lot')],
  'GET /lots/:id/deliveries': [GROWERS, GROWER, about('lot')],

  'POST /lots/:id/expected-photos': [
    GROWERS,
    GROWER,
    (make) => about('lot', { id: randomUUID() })(make),
  ],
  'POST /lots/:id/photos': [
    GROWERS,
    GROWER,
    async (make) => about('lot', photoForm(await sampleJpeg()))(make),
  ],
  'GET /lots/:id/photos': [SIGNED_IN, SEE_LOT, about('lot')],
  'GET /photos/:id': [SIGNED_IN, SEE_LOT, about('photo')],
  'DELETE /photos/:id': [[...GROWERS, ...OFFICERS], SEE_ORCHARD, about('expectedPhoto')],

  'GET /packing-houses': [SIGNED_IN, SEE_SHIPMENT, listing('house')],
  'GET /packing-houses/:id': [SIGNED_IN, SEE_SHIPMENT, about('house')],
  'POST /packing-houses': [PACKERS, PACKERS, sending(houseInput)],
  'PATCH /packing-houses/:id': [PACKERS, PACKER, about('house', { name: 'Baru' })],
  'DELETE /packing-houses/:id': [PACKERS, PACKER, about('house')],

  'GET /shipments': [SIGNED_IN, SEE_SHIPMENT, listing('shipment')],
  'GET /shipments/:id': [SIGNED_IN, SEE_SHIPMENT, about('shipment')],
  'POST /shipments': [
    PACKERS,
    PACKER,
    async (make) => ({ body: shipmentInput((await make.house()).id, [(await make.lot()).id]) }),
  ],
  'PATCH /shipments/:id': [PACKERS, PACKER, about('shipment', { destPort: 'Xiamen' })],
  'DELETE /shipments/:id': [PACKERS, PACKER, about('shipment')],
  'POST /shipments/:id/submit': [PACKERS, PACKER, about('shipment', {})],
  'POST /shipments/:id/qc': [
    OFFICERS,
    LOCAL_OFFICERS,
    async (make) => ({ id: (await make.shipment('submitted')).id, body: { qcStatus: 'passed' } }),
  ],
  'GET /shipments/:id/history': [SHIPPING_ROLES, SEE_SHIPMENT, about('shipment')],
  'GET /shipments/:id/findings': [SHIPPING_ROLES, SEE_SHIPMENT, about('shipment')],
  'GET /shipments/:id/packing-list': [SHIPPING_ROLES, SEE_SHIPMENT, about('shipment')],
  'GET /shipments/:id/epcis': [SHIPPING_ROLES, SEE_SHIPMENT, about('shipment')],

  'POST /labels': [
    PACKERS,
    PACKER,
    async (make) => ({ body: { shipmentId: (await make.shipment('passed')).id } }),
  ],
  'GET /labels': [
    SIGNED_IN,
    SEE_SHIPMENT,
    async (make) => ({ query: { shipmentId: (await make.shipment()).id } }),
  ],

  'GET /holds': [[...GROWERS, ...SHIPPING_ROLES], SEE_LOT, listing('hold')],
  'GET /holds/reach': [
    OFFICERS,
    LOCAL_OFFICERS,
    async (make) => ({ query: await make.holdTarget() }),
  ],
  'POST /holds': [
    OFFICERS,
    LOCAL_OFFICERS,
    async (make) => ({ body: { ...(await make.holdTarget()), reason: 'Fruit fly' } }),
  ],
  'POST /holds/:id/lift': [OFFICERS, LOCAL_OFFICERS, about('hold')],

  'GET /trace/search': [
    OFFICERS,
    LOCAL_OFFICERS,
    (make) => make.lot().then(({ id, lotCode }) => ({ query: { q: lotCode }, shows: id })),
  ],
  'GET /trace': [OFFICERS, LOCAL_OFFICERS, tracing],
  'GET /recall-list': [SHIPPING_ROLES, SEE_SHIPMENT, tracing],

  'GET /sync': [SIGNED_IN, SEE_LOT, listing('lot')],
  'GET /deletion-requests': [SIGNED_IN, GROWER, listing('deletionRequest')],
  'POST /deletion-requests': [SIGNED_IN, SIGNED_IN, sending(bare)],

  'POST /auth/login': [
    EVERYONE,
    EVERYONE,
    async (make, caller) => {
      const { user, password } = await make.double(caller);
      return { body: { email: user.email, password } };
    },
  ],
  'POST /auth/password': [
    SIGNED_IN,
    SIGNED_IN,
    async (make, caller) => {
      const by = caller.user ? await make.double(caller) : caller;
      return { by, body: { currentPassword: by.password, newPassword: 'another password' } };
    },
  ],
  'POST /auth/refresh': [EVERYONE, EVERYONE, withRefreshToken],
  'POST /auth/logout': [EVERYONE, EVERYONE, withRefreshToken],
  'GET /verify': [EVERYONE, EVERYONE, bare],
  'GET /health': [EVERYONE, EVERYONE, bare],
  'GET /openapi.json': [EVERYONE, EVERYONE, bare],
};

/** Every other page of the console, a new one included, is for sysadmins alone. */
export const PUBLIC_CONSOLE_PAGES = ['GET /sign-in', 'POST /sign-in'];

export const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

export const addressOf = ({ path }, { id = '', query = {} }) =>
  `${path.replace(':id', () => id)}?${new URLSearchParams(query)}`;
