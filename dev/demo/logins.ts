import type { AccountFields } from '@runut/domain/account/account';

export type DemoLogin = AccountFields & { password: string };

const login = (
  name: string,
  fullName: string,
  role: DemoLogin['role'],
  regionCode: DemoLogin['regionCode'] = 'ST',
): DemoLogin => ({
  email: `${name}@example.org`,
  password: 'runut-demo',
  fullName,
  role,
  regionCode,
});

export const CAST = {
  siti: login('operator', 'Siti Rahmawati', 'operator'),
  wayan: login('operator2', 'I Wayan Sudarma', 'operator'),
  packer: login('packer', 'Budi Santoso', 'packhouse_admin'),
  officer: login('officer', 'Dewi Anggraini', 'officer'),
  otherOfficer: login('officer2', 'Andi Firmansyah', 'officer', 'SN'),
  sysadmin: login('admin', 'Rina Kusuma', 'sysadmin'),
};

export const DEMO_LOGINS: DemoLogin[] = Object.values(CAST);
