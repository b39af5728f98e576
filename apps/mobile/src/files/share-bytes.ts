import type { AppAdapters } from '../ports';
import { getAccountPath, type FileAccount } from './account-path';

/** At four bytes a character, this keeps a name under the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;
const RESERVED_CHARACTERS = /[\s"#%*./:<>?[\\\]^`{|}]+/g;

/** Opens the share sheet for a copy of `bytes` that is named after `title`. The next call deletes the copy. */
export async function shareBytes(
  account: FileAccount & { adapters: Pick<AppAdapters, 'sharing'> },
  bytes: Uint8Array<ArrayBuffer>,
  { title, extension, mimeType }: { title: string; extension: string; mimeType: string },
): Promise<void> {
  const { fileStore, sharing } = account.adapters;
  const baseName = Array.from(title.replace(RESERVED_CHARACTERS, '-')).slice(0, MAX_NAME_LENGTH).join('');
  const fileName = `${baseName}.${extension}`;
  const directory = getAccountPath(account, 'shared-file');
  await fileStore.deleteDirectory(directory);
  await fileStore.writeBytes(`${directory}/${fileName}`, bytes);
  const uri = await fileStore.getDisplayUri(`${directory}/${fileName}`);
  if (uri === null) throw new Error(`fileName (${fileName}) does not exist after it was written`);
  await sharing.shareFile({ uri, fileName, mimeType });
}
