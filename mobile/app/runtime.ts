import type { Language } from '@runut/domain/languages';
import { chooseLanguage, createI18n } from '../i18n/i18n';
import type { Services } from '../services/services';
import { createAuth, type Auth } from '../services/session/auth';
import { localQueries, serverQueries } from '../store/queries';
import { accountSlice, languageSlice, syncSlice } from '../store/slices';
import { createStore } from '../store/store';

const LANGUAGE_KEY = 'language';

export type Runtime = ReturnType<typeof createRuntime>;

/**
 * Joins the services to the store and the texts. Call it once, outside React: Android mounts the app
 * anew when the text size changes or memory runs short, and two sessions must not share a database.
 */
export function createRuntime(services: Services) {
  const { secrets, languages } = services.device;
  const auth: Auth = createAuth(services, {
    onUser: (user) => store.dispatch(accountSlice.actions.userKnown(user)),
    onStatus: (status) => store.dispatch(syncSlice.actions.reported(status)),
    onRecords: () => store.dispatch(localQueries.util.invalidateTags(['Records'])),
    onSignedOut(cause) {
      store.dispatch(accountSlice.actions.signedOut(cause));
      store.dispatch(localQueries.util.resetApiState());
      store.dispatch(serverQueries.util.resetApiState());
    },
  });
  const store = createStore(auth);
  const i18n = createI18n(store.getState().language);

  async function speak(language: Language): Promise<void> {
    await i18n.changeLanguage(language);
    store.dispatch(languageSlice.actions.chosen(language));
  }

  return {
    services,
    auth,
    store,
    i18n,
    async start(): Promise<void> {
      await speak(chooseLanguage([await secrets.get(LANGUAGE_KEY), ...languages]));
      await auth.resume();
    },
    async setLanguage(language: Language): Promise<void> {
      await speak(language);
      await secrets.set(LANGUAGE_KEY, language);
    },
  };
}
