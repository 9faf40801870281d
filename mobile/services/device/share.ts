import { shareAsync } from 'expo-sharing';

/** Opens the share sheet for a file of the app's own, whose URI ends in `name`. */
export type Share = (file: { uri: string; name: string; mimeType: string }) => Promise<void>;

export const expoShare: Share = ({ uri, name, mimeType }) =>
  shareAsync(uri, { mimeType, dialogTitle: name });
