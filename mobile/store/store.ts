import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Auth } from '../services/session/auth';
import { localQueries, serverQueries } from './queries';
import { accountSlice, languageSlice, syncSlice } from './slices';

const reducer = combineSlices(accountSlice, syncSlice, languageSlice, localQueries, serverQueries);

export type RootState = ReturnType<typeof reducer>;

export const createStore = (auth: Auth) =>
  configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: auth },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localQueries.middleware, serverQueries.middleware),
  });
