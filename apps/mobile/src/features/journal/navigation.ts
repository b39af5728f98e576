import type { Href } from 'expo-router';
import type { DraftTarget } from './drafts';

export function getEntryFormHref({ tripId, entryId }: DraftTarget): Href {
  return { pathname: '/journal-entry', params: entryId === null ? { tripId } : { tripId, entryId } };
}
