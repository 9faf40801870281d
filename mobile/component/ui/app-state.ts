import { AppState } from 'react-native';

/** Reports each time the app leaves or comes to the front. Returns a function that stops the reports. */
export function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
