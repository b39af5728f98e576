import { renderPicture } from '@business-travel/dev-server/src/seed/demo-pictures';

/** Presses `button`, and answers the file chooser with demo pictures. */
export async function choosePictures(button, ...names) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(
    names.map((name) => ({ name: `${name}.png`, mimeType: 'image/png', buffer: renderPicture(name) })),
  );
}

/** The preview's share sheet is a download. */
export async function downloadSharedFile(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return download;
}
