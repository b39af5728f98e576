import { createPageSchema } from '@business-travel/domain/companies';
import { SECOND_MS, type Instant } from '@business-travel/domain/time';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import type { Options } from 'ky';
import type * as v from 'valibot';
import { useAccountServices } from '../../services';
import { useThrowRefusal } from '../companies';

const QUERY_KEY_PREFIX = 'team';
const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export interface RemoteQuery<TData> {
  /** The last successful result, which stays while `error` is set. */
  data: TData | undefined;
  error: Error | null;
  dataUpdatedAt: Instant;
  refetch: () => Promise<unknown>;
}

export interface RemoteList<TItem> extends RemoteQuery<TItem[]> {
  loadNextPage: () => void;
}

/** A query polls while its screen is in view. Other people's data stays in memory, and leaves it with the screen. */
function usePollingOptions(): { enabled: boolean; refetchInterval: number; gcTime: number } {
  return { enabled: useIsFocused(), refetchInterval: REFRESH_INTERVAL_MS, gcTime: 0 };
}

/** With a null `path`, the query waits. */
export function useTeamQuery<TData>(
  path: string | null,
  schema: v.GenericSchema<unknown, TData>,
  options?: Options,
): RemoteQuery<TData> {
  const { api } = useAccountServices();
  return useQuery({
    ...usePollingOptions(),
    queryKey: [QUERY_KEY_PREFIX, path, options],
    queryFn: path === null ? skipToken : () => api.requestJson(path, schema, { ...options, retry: 0 }),
  });
}

export function useTeamList<TItem extends { id: string } | { userId: string }>(
  path: string,
  itemSchema: v.GenericSchema<unknown, TItem>,
  searchParams: Record<string, string | undefined> = {},
): RemoteList<TItem> {
  const { api } = useAccountServices();
  const { data, error, dataUpdatedAt, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      ...usePollingOptions(),
      queryKey: [QUERY_KEY_PREFIX, path, searchParams],
      queryFn: ({ pageParam: offset }) =>
        api.requestJson(path, createPageSchema(itemSchema), {
          searchParams: { ...searchParams, offset },
          retry: 0,
        }),
      initialPageParam: 0,
      getNextPageParam: (page) => page.nextOffset,
      placeholderData: keepPreviousData,
    });
  const items = data?.pages.flatMap((page) => page.items);
  return {
    // A row can move to another page between two requests.
    data: items && uniqBy(items, (item) => ('id' in item ? item.id : item.userId)),
    error,
    dataUpdatedAt,
    refetch,
    loadNextPage() {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
  };
}

export function useRefreshTeam(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] });
}

/** Sends a change and refreshes the queries in view. It rejects with a message in the user's words. */
export function useTeamRequest(): (path: string, options: Options) => Promise<void> {
  const { api, syncEngine } = useAccountServices();
  const refreshTeam = useRefreshTeam();
  const throwRefusal = useThrowRefusal();
  return async (path, options) => {
    await api.sendRequest(path, options).catch(throwRefusal);
    // The change can concern the manager's own records.
    void syncEngine.requestSync();
    void refreshTeam();
  };
}
