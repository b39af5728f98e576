import { FlightSearchResponseSchema, type FlightQuery } from '@business-travel/domain/flights';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { compact, delay } from 'es-toolkit';
import { useAccountServices } from '../../../services';
import { toLegFields, type LegFields } from './leg-fields';

const TYPING_PAUSE_MS = 700;

/** Searches once typing pauses, because each search costs money. A change of `query` aborts the pending one. */
export function useFlightSearch(query: FlightQuery): UseQueryResult<LegFields[]> {
  const { api } = useAccountServices();
  return useQuery({
    queryKey: ['flight-search', query],
    async queryFn({ signal }) {
      await delay(TYPING_PAUSE_MS, { signal });
      const { flights } = await api.requestJson('flights/status', FlightSearchResponseSchema, {
        searchParams: query,
        retry: 0,
      });
      return compact(flights.map(toLegFields));
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
