import { parseArgs } from 'node:util';
import { accountFields, newPassword } from '@runut/domain/account/account';
import { validate } from '@runut/domain/problem/validate';
import { z } from 'zod';
import { hashPassword } from '../auth/passwords';
import { openDatabase } from '../database/database';
import { migrate } from '../database/migrate';
import { loadEnvironment, readDatabaseUrl } from '../settings';
import { createAccount } from '../users/service';
import { readPassword } from './read-password';
import { runCommand } from './run-command';

const { email, fullName, role, regionCode } = accountFields.shape;
const flags = z.object({ email, name: fullName, role, region: regionCode });
const TEXT = { type: 'string' } as const;

await runCommand(async () => {
  const { values } = parseArgs({ options: { email: TEXT, name: TEXT, role: TEXT, region: TEXT } });
  const given = validate(flags, values);
  const databaseUrl = readDatabaseUrl(loadEnvironment());
  const { password } = validate(z.object({ password: newPassword }), {
    password: await readPassword(),
  });

  const account = {
    email: given.email,
    fullName: given.name,
    role: given.role,
    regionCode: given.region,
    passwordHash: await hashPassword(password),
    mustChangePassword: false,
  };
  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl);
  const user = await db.transaction((tx) => createAccount(tx, null, account));
  await db.close();
  console.log(`Created ${user.role} ${user.email} in region ${user.regionCode}.`);
});
