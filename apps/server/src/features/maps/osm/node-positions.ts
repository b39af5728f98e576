import type { LngLat } from '@business-travel/domain/base-map';

const FIELD_COUNT = 3;
const INITIAL_CAPACITY = 1024;

/** The positions of an extract's millions of nodes. A `Map` would need several times the memory. */
export class NodePositions {
  /** The id, longitude and latitude of each node. */
  private fields = new Float64Array(FIELD_COUNT * INITIAL_CAPACITY);
  private nodeCount = 0;
  private offsetsSortedById = new Uint32Array();

  addNode(id: number, lng: number, lat: number): void {
    const offset = FIELD_COUNT * this.nodeCount++;
    if (offset === this.fields.length) {
      const grownFields = new Float64Array(2 * offset);
      grownFields.set(this.fields);
      this.fields = grownFields;
    }
    this.fields.set([id, lng, lat], offset);
  }

  findPosition(id: number): LngLat | null {
    const { fields } = this;
    if (this.offsetsSortedById.length < this.nodeCount) this.sortOffsets();
    let low = 0;
    let high = this.nodeCount - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const offset = this.offsetsSortedById[middle] ?? 0;
      const difference = (fields[offset] ?? 0) - id;
      if (difference === 0) return [fields[offset + 1] ?? 0, fields[offset + 2] ?? 0];
      if (difference < 0) low = middle + 1;
      else high = middle - 1;
    }
    return null;
  }

  private sortOffsets(): void {
    this.offsetsSortedById = new Uint32Array(this.nodeCount)
      .map((_value, index) => FIELD_COUNT * index)
      .sort((first, second) => (this.fields[first] ?? 0) - (this.fields[second] ?? 0));
  }
}
