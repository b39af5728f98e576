import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { fileRevisionStore } from '../files';
import type { FileEntry } from '../ports/file-store';
import { useAdapters } from './contexts';

function useFileQuery<TData>(
  operation: string,
  path: string,
  readDisk: () => Promise<TData>,
): TData | undefined {
  const revision = useStore(fileRevisionStore);
  return useQuery({
    queryKey: [operation, path, revision],
    queryFn: readDisk,
    gcTime: 0,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === path ? previousData : undefined,
  }).data;
}

/** Undefined while loading, and null if the file does not exist. */
export function useDisplayUri(path: string): string | null | undefined {
  const { fileStore } = useAdapters();
  return useFileQuery('display-uri', path, () => fileStore.getDisplayUri(path));
}

/** Undefined while loading. */
export function useFileList(directory: string): FileEntry[] | undefined {
  const { fileStore } = useAdapters();
  return useFileQuery('file-list', directory, () => fileStore.listFiles(directory));
}
