import type { Permission } from '@runut/domain/account/permissions';
import type { ComponentType } from 'react';

/** A screen's component, whose props are its route's params, and who may reach it. */
export interface RouteEntry {
  screen: ComponentType<never>;
  who: Permission;
}
