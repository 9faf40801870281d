import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@runut/domain/account/account';
import type { Language } from '@runut/domain/languages';
import { NOT_SYNCED, type SyncStatus } from '../services/sync/sync';

interface Account {
  user: User | null;
  /** The last session was ended by the server, not by the user. */
  hasExpired: boolean;
}

const NOBODY: Account = { user: null, hasExpired: false };

export const accountSlice = createSlice({
  name: 'account',
  initialState: NOBODY,
  reducers: {
    userKnown: (_, { payload }: PayloadAction<User>) => ({ user: payload, hasExpired: false }),
    signedOut: (_, { payload }: PayloadAction<'asked' | 'expired'>) => ({
      user: null,
      hasExpired: payload === 'expired',
    }),
  },
});

export const syncSlice = createSlice({
  name: 'sync',
  initialState: NOT_SYNCED,
  reducers: { reported: (_, { payload }: PayloadAction<SyncStatus>) => payload },
  extraReducers: (builder) => builder.addCase(accountSlice.actions.signedOut, () => NOT_SYNCED),
});

export const languageSlice = createSlice({
  name: 'language',
  initialState: (): Language => 'id',
  reducers: { chosen: (_, { payload }: PayloadAction<Language>) => payload },
});
