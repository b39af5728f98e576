import { AttachmentFileSchema, type AttachmentFile } from '@business-travel/domain/attachments';
import { journalEntriesTable, JournalEntrySchema } from '@business-travel/domain/journal';
import { trimToNull } from '@business-travel/domain/text';
import { omit } from 'es-toolkit';
import * as v from 'valibot';
import {
  applyWrites,
  defineLocalValue,
  localValuesTable,
  prepareCreate,
  prepareUpdate,
  type LocalDatabase,
} from '../../database';
import { defineLocalQuery, type AccountServices } from '../../services';
import { discardDraftFiles, getAttachmentUri, prepareAttachmentWrites } from '../attachments';
import { fetchEntryWithPhotos, type EntryWithPhotos } from './queries';

const EntryDraftSchema = v.object({
  tripId: v.string(),
  /** Null for a new entry. */
  entryId: v.nullable(v.string()),
  date: v.string(),
  text: v.string(),
  place: v.pick(JournalEntrySchema, ['placeName', 'lat', 'lng']),
  photos: v.array(AttachmentFileSchema),
});
export type EntryDraft = v.InferOutput<typeof EntryDraftSchema>;
export type DraftTarget = Pick<EntryDraft, 'tripId' | 'entryId'>;

const storedDrafts = defineLocalValue('journal-drafts', v.record(v.string(), EntryDraftSchema), {});

/** A trip has at most one draft of a new entry, and each entry at most one draft of an edit. */
export function getDraftKey({ tripId, entryId }: DraftTarget): string {
  return entryId ?? tripId;
}

export const tripDraftsQuery = defineLocalQuery([localValuesTable], async (database, tripId: string) =>
  Object.values(await storedDrafts.readValue(database)).filter((draft) => draft.tripId === tripId),
);

export function toDraft({ entry, photos }: EntryWithPhotos): EntryDraft {
  const { id, tripId, date, text, placeName, lat, lng } = entry;
  return { tripId, entryId: id, date, text: text ?? '', place: { placeName, lat, lng }, photos };
}

export function isDraftEmpty({ text, photos }: EntryDraft): boolean {
  return text.trim() === '' && photos.length === 0;
}

export async function findDraft(database: LocalDatabase, target: DraftTarget): Promise<EntryDraft | null> {
  return (await storedDrafts.readValue(database))[getDraftKey(target)] ?? null;
}

/** Storing an empty draft removes it. */
export function storeDraft(database: LocalDatabase, draft: EntryDraft): Promise<void> {
  const key = getDraftKey(draft);
  return storedDrafts.updateValue(database, (drafts) =>
    isDraftEmpty(draft) ? omit(drafts, [key]) : { ...drafts, [key]: draft },
  );
}

/** Also deletes the photos that no saved entry has. */
export async function deleteDraft(account: AccountServices, draft: EntryDraft): Promise<void> {
  await storedDrafts.updateValue(account.database, (drafts) => omit(drafts, [getDraftKey(draft)]));
  await discardDraftFiles(account, draft.photos);
}

/** A draft can outlive a photo that another device deleted. */
async function listExistingPhotos(
  account: AccountServices,
  draft: EntryDraft,
  saved: EntryWithPhotos | null,
): Promise<AttachmentFile[]> {
  const uris = await Promise.all(draft.photos.map((photo) => getAttachmentUri(account, photo)));
  return draft.photos.filter(
    (photo, index) => uris[index] !== null || saved?.photos.some(({ id }) => id === photo.id),
  );
}

/** The edit of an entry that another device deleted becomes a new entry. */
export async function saveDraftAsEntry(account: AccountServices, draft: EntryDraft): Promise<void> {
  const { database, adapters } = account;
  const saved = draft.entryId === null ? null : await fetchEntryWithPhotos(database, draft.entryId);
  const photos = await listExistingPhotos(account, draft, saved);
  const hasSameFirstPhoto = saved !== null && saved.photos[0]?.id === photos[0]?.id;
  const fields = {
    ...draft.place,
    date: draft.date,
    text: trimToNull(draft.text),
    postcardFrame: hasSameFirstPhoto ? saved.entry.postcardFrame : null,
  };
  const id = saved?.entry.id ?? database.generateId();
  const entryWrite = saved
    ? prepareUpdate(journalEntriesTable, id, fields)
    : prepareCreate(journalEntriesTable, id, {
        ...fields,
        tripId: draft.tripId,
        createdAt: adapters.clock.now(),
      });
  await applyWrites(database, [entryWrite, ...(await prepareAttachmentWrites(database, id, photos))]);
  await deleteDraft(account, draft);
}
