import type { Trilingual } from '../languages';
import type { Role } from './account';

export const ROLE_NAMES: Record<Role, Trilingual> = {
  operator: { en: 'Orchard operator', id: 'Operator kebun', zh: '果园经营者' },
  packhouse_admin: { en: 'Packing house admin', id: 'Admin rumah kemas', zh: '包装厂管理员' },
  officer: { en: 'Quarantine officer', id: 'Petugas karantina', zh: '检疫官' },
  sysadmin: { en: 'System administrator', id: 'Administrator sistem', zh: '系统管理员' },
};
