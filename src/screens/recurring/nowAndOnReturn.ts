import { AppState } from 'react-native';

/** Runs a job now and on each return to the app. Returns the way to stop. */
export function nowAndOnReturn(job: () => void): () => void {
  const watch = AppState.addEventListener('change', state => {
    if (state === 'active') {
      job();
    }
  });
  job();
  return () => watch.remove();
}
