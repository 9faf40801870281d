import type { Role } from '@runut/domain/account/account';
import type { IconName } from '../component/ui/Icon';
import type { ScreenName } from './params';

export const TAB_ICONS = {
  Home: 'home-outline',
  Orchards: 'tree-outline',
  Lots: 'basket-outline',
  Shipments: 'truck-outline',
  Houses: 'warehouse',
  Scan: 'qrcode-scan',
  Profile: 'account-outline',
} as const satisfies Partial<Record<ScreenName, IconName>>;

export type TabName = keyof typeof TAB_ICONS;

/** A screen that is not one of a role's tabs opens over them. */
export const TABS: Record<Role, readonly TabName[]> = {
  operator: ['Home', 'Orchards', 'Lots', 'Profile'],
  packhouse_admin: ['Home', 'Shipments', 'Houses', 'Profile'],
  officer: ['Home', 'Shipments', 'Scan', 'Orchards', 'Profile'],
  sysadmin: [],
};

export const isTab = (role: Role, name: string): boolean => TABS[role].some((tab) => tab === name);
