import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { pressButton, renderApp } from '@business-travel/test/app/render-app';
import { act, screen } from '@testing-library/react-native';
import { syncDocumentFiles } from './document-files';

const TITLES = ['Itinerary', 'Insurance', 'Policy'];

function buildDocument(title) {
  const content = `%PDF-1.7 ${title}`;
  const sha256 = createHash('sha256').update(content).digest('hex');
  return {
    id: randomUUID(),
    companyId: randomUUID(),
    tripId: null,
    uploadedBy: 'Meridian',
    sizeBytes: content.length,
    title,
    sha256,
    content,
  };
}

/** Downloads the documents in `reachableTitles`, and then loses the connection. */
async function renderAfterSync(reachableTitles) {
  const documents = TITLES.map(buildDocument);
  let reachableDocuments = documents.filter(({ title }) => reachableTitles.includes(title));
  const { accountServices } = await renderApp('/documents', {
    records: { documents },
    handleRequest({ url }) {
      const document = reachableDocuments.find(({ id }) => url.endsWith(`/documents/${id}/content`));
      return document && new Response(document.content);
    },
  });
  await act(() => Promise.allSettled([syncDocumentFiles(accountServices)]));
  reachableDocuments = [];
}

describe('DocumentListScreen', () => {
  it.each(TITLES)('gives the native viewer the local file of %s offline', async (title) => {
    await renderAfterSync(TITLES);

    await pressButton(new RegExp(title));

    const { uri } = (await screen.findByTestId('pdf-view')).props;
    expect(readFileSync(uri.replace('file://', ''), 'utf8')).toBe(`%PDF-1.7 ${title}`);
  });

  it('counts the files on the phone after a partial download', async () => {
    await renderAfterSync(['Itinerary', 'Policy']);

    expect(await screen.findByText(/2 of 3 on this phone/)).toBeOnTheScreen();
  });
});

describe('UploadDocumentScreen', () => {
  it.each([
    [25_000_001, 'This file is too large. The limit is 25 MB.'],
    [1000, /This file isn't a PDF/],
  ])('refuses a text file of %i bytes', async (sizeBytes, expectedMessage) => {
    const pickFile = async () => ({ uri: `file://${__filename}`, name: 'notes.pdf', sizeBytes });
    await renderApp('/upload-document', { adapters: { mediaPicker: { pickFile } } });

    await pressButton(/PDF, up to 25 MB/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
