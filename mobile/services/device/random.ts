import { getRandomBytes, randomUUID } from 'expo-crypto';

export interface Random {
  uuid(): string;
  bytes(count: number): Uint8Array;
}

export const expoRandom: Random = { uuid: randomUUID, bytes: getRandomBytes };
