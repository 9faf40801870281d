import type { Role } from './account';

/** Which roles may do what. Which records they may do it to is each resource's visibility rule. */
export const WHO_MAY = {
  grow: ['operator'],
  pack: ['packhouse_admin'],
  inspect: ['officer'],
  removePhoto: ['operator', 'officer'],
  seeOrchards: ['operator', 'officer'],
  seeShipments: ['packhouse_admin', 'officer'],
  useApp: ['operator', 'packhouse_admin', 'officer'],
  administer: ['sysadmin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof WHO_MAY;

export const may = (role: Role, permission: Permission): boolean =>
  WHO_MAY[permission].some((allowed) => allowed === role);
