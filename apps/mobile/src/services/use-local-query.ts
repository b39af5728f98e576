import type { Table } from '@business-travel/domain/records';
import { useEffect, useState } from 'react';
import { coalesceCalls } from '../coalesce-calls';
import type { LocalDatabase } from '../database';
import { reportError } from '../report-error';
import { useAccountServices } from './contexts';

interface LocalQuery<TData, TParameter> {
  /** The query runs again after a change to any of these tables. */
  tables: Table[];
  fetchData: (database: LocalDatabase, parameter: TParameter) => Promise<TData>;
}

export type QueryResult<TData> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined; retryQuery: () => void }
  | { status: 'success'; data: TData };

const LOADING_RESULT = { status: 'loading' } as const;

export function defineLocalQuery<TData, TParameter = void>(
  tables: Table[],
  fetchData: (database: LocalDatabase, parameter: TParameter) => Promise<TData>,
): LocalQuery<TData, TParameter> {
  return { tables, fetchData };
}

/**
 * A new `parameter`, compared by identity, returns to the loading state. A new `query` keeps the previous
 * data until its own arrives.
 */
export function useLocalQuery<TData>(query: LocalQuery<TData, void>): QueryResult<TData>;
export function useLocalQuery<TData, TParameter>(
  query: LocalQuery<TData, TParameter>,
  parameter: TParameter,
): QueryResult<TData>;
export function useLocalQuery<TData>(query: LocalQuery<TData, void>, parameter?: void): QueryResult<TData> {
  const { database } = useAccountServices();
  const [state, setState] = useState<{ parameter: unknown; result: QueryResult<TData> }>();

  useEffect(() => {
    let isSubscribed = true;

    async function fetchResult(): Promise<QueryResult<TData>> {
      try {
        return { status: 'success', data: await query.fetchData(database, parameter) };
      } catch (error) {
        if (isSubscribed) reportError(error);
        return { status: 'error', retryQuery: () => void refreshResult() };
      }
    }

    const refreshResult = coalesceCalls(async () => {
      const result = await fetchResult();
      if (isSubscribed) setState({ parameter, result });
    });
    const tableNames = query.tables.map(({ name }) => name);
    const subscription = database.watermelon
      .withChangesForTables(tableNames)
      .subscribe(() => void refreshResult());
    return () => {
      isSubscribed = false;
      subscription.unsubscribe();
    };
  }, [database, query, parameter]);

  return state && state.parameter === parameter ? state.result : LOADING_RESULT;
}
