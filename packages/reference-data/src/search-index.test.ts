import { describe, expect, it } from 'vitest';
import { loadIndex, serializeIndex } from './search-index';

function buildIndex(nameLists) {
  return loadIndex(serializeIndex(nameLists.map((names) => ({ fields: names, names }))));
}

const rows = [['New York'], ['São Paulo', 'サンパウロ'], ['York'], ['Yorkton'], ['50% | 50%']];
const index = buildIndex(rows);

describe('loadIndex', () => {
  it('returns the serialized rows', () => {
    expect(index.listRows()).toEqual(rows);
  });

  it('finds only whole names', () => {
    expect(index.findRows('york')).toEqual([['York']]);
  });

  it.each([
    ['SAO PAULO', true],
    ['サンパウロ', true],
    ['paulo', false],
    ['new', false],
  ])('reports whether %s is a whole name', (name, expected) => {
    expect(index.hasName(name)).toBe(expected);
  });

  it('searches the start of each word, in rank order', () => {
    expect(index.searchRows('yor', 2)).toEqual([['New York'], ['York']]);
  });

  it('searches non-ASCII aliases', () => {
    expect(index.searchRows('サン', 5)).toEqual([['São Paulo', 'サンパウロ']]);
  });

  it('finds a name whose keys span several blocks', () => {
    const names = [...Array(10).fill('Aachen'), ...Array(40).fill('Springfield'), 'Zurich'];

    expect(buildIndex(names.map((name) => [name])).findRows('Springfield')).toHaveLength(40);
  });

  it('distinguishes names with a long common prefix', () => {
    const names = ['Llanfairpwllgwyngyllgogerych A', 'Llanfairpwllgwyngyllgogerych B'];

    expect(buildIndex(names.map((name) => [name])).findRows(names[1])).toEqual([[names[1]]]);
  });
});
