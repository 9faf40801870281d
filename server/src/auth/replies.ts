import { ROLES, type SignedIn, type Tokens, type User } from '@runut/domain/account/account';
import { z } from 'zod';
import { regionReply } from '../openapi/records';
import { shapeOf } from '../openapi/shape';
import { LIFETIMES } from './queries';

export const userReply = shapeOf<User>()({
  id: z.guid(),
  email: z.string(),
  fullName: z.string(),
  role: z.enum(ROLES),
  regionCode: regionReply,
  active: z.boolean(),
  mustChangePassword: z.boolean().describe('The password is one that an administrator issued.'),
}).meta({ id: 'User' });

export const tokensReply = shapeOf<Tokens>()({
  accessToken: z.string().describe(`Lasts ${LIFETIMES.access}.`),
  refreshToken: z.string().describe(`Lasts ${LIFETIMES.refresh}, or until its successor is used.`),
}).meta({ id: 'Tokens' });

export const signedInReply = shapeOf<SignedIn>()({ ...tokensReply.shape, user: userReply }).meta({
  id: 'SignedIn',
});
