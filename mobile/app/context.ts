import type { User } from '@runut/domain/account/account';
import { createContext, use, type Context } from 'react';
import type { Session } from '../services/session/session';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const SignedInContext = createContext<{ session: Session; user: User } | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('Used outside its provider');
  return value;
}

export const useRuntime = () => useProvided(RuntimeContext);
export const useDevice = () => useRuntime().services.device;
export const useEnvironment = () => useRuntime().services.environment;
export const useSession = () => useProvided(SignedInContext).session;
export const useUser = () => useProvided(SignedInContext).user;
