import Constants from 'expo-constants';

/** What a build is configured with. */
export interface Environment {
  apiUrl: string;
  /** The scanner opens only addresses under this one. */
  verifyBaseUrl: string;
  hasMapKey: boolean;
  appVersion: string;
}

export const readEnvironment = (): Environment =>
  Constants.expoConfig?.extra?.environment as Environment;
