import { buildJournalEntry } from '@business-travel/dev-server/src/builders/expenses';
import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { attachmentsTable } from '@business-travel/domain/attachments';
import { journalEntriesTable } from '@business-travel/domain/journal';
import { addGalleryPhoto, createMediaAdapters } from '@business-travel/test/app/media';
import { pressButton, renderApp, selectMenuItem, typeText } from '@business-travel/test/app/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { deleteRecord } from '../../database';
import { getAccountPath } from '../../files';

const trip = buildTrip();
const entry = buildJournalEntry(trip, { placeName: 'Frankfurt' });

function renderJournal(journalEntries = []) {
  return renderApp(`/trips/${trip.id}/journal`, {
    now: '2027-03-16T18:00Z',
    records: { trips: [trip], journalEntries },
    adapters: createMediaAdapters(),
  });
}

async function startEntry(text) {
  const app = await renderJournal();
  await pressButton('New entry');
  await typeText('Your day', text);
  return app;
}

async function startEdit(text) {
  const app = await renderJournal([entry]);
  await pressButton(entry.text);
  await typeText('Your day', text);
  return app;
}

async function leaveForm(buttonName) {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'New entry' });
}

describe('JournalEntryFormScreen', () => {
  it('refuses an empty entry', async () => {
    await startEntry(' ');

    await pressButton('Save entry');

    expect(await screen.findByText('Write something or add a photo.')).toBeOnTheScreen();
  });

  it('names the current position offline', async () => {
    const { adapters, listRecords } = await startEntry('Castle walk');
    adapters.geolocation.getCurrentPosition = async () => ({ lat: 49.41, lng: 8.71, accuracyM: 10 });
    await pressButton(/^Place/);
    await selectMenuItem('Use my location');
    await screen.findByText('Heidelberg');

    await leaveForm('Save entry');

    expect(await listRecords(journalEntriesTable)).toMatchObject([{ placeName: 'Heidelberg', lat: 49.41 }]);
  });

  it('restores an unfinished entry', async () => {
    await startEntry('Half a thought');
    await leaveForm('Close');

    await pressButton('Continue');

    expect(await screen.findByLabelText('Your day')).toHaveDisplayValue('Half a thought');
  });

  it('starts empty after the previous entry was saved', async () => {
    await startEntry('First entry');
    await leaveForm('Save entry');

    await pressButton('New entry');

    expect(await screen.findByLabelText('Your day')).toHaveDisplayValue('');
  });

  it('saves an edit to the same entry', async () => {
    const { listRecords } = await startEdit('Edited');

    await leaveForm('Save entry');

    expect(await listRecords(journalEntriesTable)).toMatchObject([{ id: entry.id, text: 'Edited' }]);
  });

  it('saves an edit as a new entry when the original was deleted meanwhile', async () => {
    const { listRecords, accountServices } = await startEdit('Edited');
    await act(() => deleteRecord(accountServices.database, journalEntriesTable, entry.id));

    await leaveForm('Save entry');

    expect(await listRecords(journalEntriesTable)).toMatchObject([{ text: 'Edited' }]);
  });
});

describe('JournalScreen', () => {
  it('deletes the photo file with its entry', async () => {
    const { adapters, accountServices } = await startEntry('With a photo');
    await addGalleryPhoto('Add photos');
    await leaveForm('Save entry');

    await pressButton('More actions');
    await selectMenuItem('Delete');

    const directory = getAccountPath(accountServices, 'attachments');
    await waitFor(async () => expect(await adapters.fileStore.listFiles(directory)).toEqual([]));
  });

  it('shares the text of an entry under its heading', async () => {
    const { adapters } = await renderJournal([entry]);

    await pressButton('More actions');
    await selectMenuItem('Share text');

    await waitFor(() =>
      expect(adapters.sharing.sharedTexts).toEqual(['Frankfurt · Tue 16 Mar\nSunset by the river.']),
    );
  });

  it('stores a saved postcard as an entry with its image', async () => {
    const { listRecords } = await renderJournal();
    await pressButton('Postcard');
    await pressButton('Choose from gallery');
    fireEvent.press(await screen.findByRole('radio', { name: 'Film' }));
    act(() => screen.UNSAFE_getAllByType(Image)[0].props.onDisplay());

    await leaveForm('Save to journal');

    const [image] = await listRecords(attachmentsTable);
    expect(await listRecords(journalEntriesTable)).toMatchObject([
      { id: image.recordId, postcardFrame: 'film' },
    ]);
  });
});
