import { createStore } from 'zustand/vanilla';

/** A counter that increases when files change, so that screens read the disk again. */
export const fileRevisionStore = createStore(() => 0);

export function notifyFilesChanged(): void {
  fileRevisionStore.setState((revision) => revision + 1);
}
