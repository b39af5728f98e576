import { chunk } from 'es-toolkit';

const MAX_CONCURRENT_REQUEST_COUNT = 4;

/** Concatenates the results for all `inputs`. One failed request does not discard the others. */
export async function fetchEach<TInput, TItem>(
  inputs: TInput[],
  fetchItems: (input: TInput) => Promise<TItem[]>,
): Promise<{ items: TItem[]; errors: unknown[] }> {
  const items: TItem[] = [];
  const errors: unknown[] = [];
  for (const batch of chunk(inputs, MAX_CONCURRENT_REQUEST_COUNT)) {
    for (const result of await Promise.allSettled(batch.map(fetchItems))) {
      if (result.status === 'fulfilled') items.push(...result.value);
      else errors.push(result.reason);
    }
  }
  return { items, errors };
}
