import {
  JournalEntrySchema,
  MAX_JOURNAL_PHOTO_COUNT,
  MAX_JOURNAL_TEXT_LENGTH,
} from '@business-travel/domain/journal';
import { tripsTable } from '@business-travel/domain/trips';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { LocalDatabase } from '../../database';
import { getDeviceDate } from '../../device-time';
import { joinDetails } from '../../i18n';
import { reportError } from '../../report-error';
import { defineLocalQuery, useAccountServices, useLocalQuery } from '../../services';
import {
  Button,
  DateTimeField,
  FormScreen,
  navigateBack,
  RecordLoader,
  TextField,
  useAction,
} from '../../ui';
import { PhotoField, usePhotoList } from '../attachments';
import { fetchTripPlan } from '../trips';
import {
  findDraft,
  isDraftEmpty,
  saveDraftAsEntry,
  storeDraft,
  toDraft,
  type DraftTarget,
  type EntryDraft,
} from './drafts';
import { getTripPlace, PlaceField } from './place-field';
import { fetchEntryWithPhotos } from './queries';

const COUNTER_MIN_LENGTH = 0.9 * MAX_JOURNAL_TEXT_LENGTH;

async function fetchInitialDraft(database: LocalDatabase, target: DraftTarget): Promise<EntryDraft | null> {
  const storedDraft = await findDraft(database, target);
  if (storedDraft) return storedDraft;
  if (target.entryId !== null) {
    const saved = await fetchEntryWithPhotos(database, target.entryId);
    return saved && toDraft(saved);
  }
  const plan = await fetchTripPlan(database, target.tripId);
  const now = database.clock.now();
  return (
    plan && { ...target, date: getDeviceDate(now), text: '', place: getTripPlace(plan, now), photos: [] }
  );
}

const initialDraftQuery = defineLocalQuery([tripsTable], fetchInitialDraft);

/** Every change is stored as a draft, so closing the form or the app loses nothing. */
function EntryForm({ initialDraft }: { initialDraft: EntryDraft }): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const account = useAccountServices();
  const [openedDraft] = useState(initialDraft);
  const [fields, setFields] = useState(openedDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const photos = usePhotoList(openedDraft.photos);
  const draft = useMemo(() => ({ ...fields, photos: photos.files }), [fields, photos.files]);
  const isEdited = fields !== openedDraft || photos.files !== openedDraft.photos;
  const isDateValid = v.is(JournalEntrySchema.entries.date, draft.date);

  useEffect(() => {
    if (isEdited) storeDraft(account.database, draft).catch(reportError);
  }, [account, draft, isEdited]);

  function changeFields(changes: Partial<EntryDraft>): void {
    setFields((currentFields) => ({ ...currentFields, ...changes }));
  }

  const saveEntry = useAction(async () => {
    setIsSubmitted(true);
    if (isDraftEmpty(draft) || !isDateValid) return;
    await saveDraftAsEntry(account, draft);
    navigateBack();
  });

  const counter =
    draft.text.length >= COUNTER_MIN_LENGTH && `${draft.text.length}/${MAX_JOURNAL_TEXT_LENGTH}`;
  return (
    <FormScreen
      title={t(draft.entryId === null ? 'newEntry' : 'editEntry')}
      footer={
        <Button
          label={t('form.save')}
          state={photos.isStoring ? 'busy' : saveEntry.state}
          onPress={saveEntry.runAction}
        />
      }
    >
      <PhotoField
        photos={photos}
        maxCount={MAX_JOURNAL_PHOTO_COUNT}
        viewerTitle={t('entry')}
        addLabel={t('form.addPhotos')}
      />
      <TextField
        label={joinDetails(t('form.text'), counter)}
        placeholder={t('form.placeholder')}
        value={draft.text}
        multiline
        maxLength={MAX_JOURNAL_TEXT_LENGTH}
        error={isSubmitted && isDraftEmpty(draft) && t('form.empty')}
        onChangeText={(text) => changeFields({ text })}
      />
      <DateTimeField
        mode="date"
        label={t('form.date')}
        value={draft.date}
        suggestedValue={draft.date}
        error={!isDateValid && t('common:validation.invalid')}
        onChange={(date) => changeFields({ date })}
      />
      <PlaceField
        label={t('place.label')}
        place={draft.place}
        onChange={(place) => changeFields({ place })}
      />
    </FormScreen>
  );
}

export function JournalEntryFormScreen({ tripId, entryId }: DraftTarget): ReactElement {
  const target = useMemo(() => ({ tripId, entryId }), [tripId, entryId]);
  return (
    <RecordLoader query={useLocalQuery(initialDraftQuery, target)}>
      {(draft) => <EntryForm initialDraft={draft} />}
    </RecordLoader>
  );
}
