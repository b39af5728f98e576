/** A binary heap of integer ids, ordered by priority. */
export class MinHeap {
  size = 0;
  private readonly ids: number[] = [];
  private readonly priorities: number[] = [];

  /** Infinity when the heap is empty. */
  peekPriority(): number {
    return this.size === 0 ? Infinity : (this.priorities[0] ?? 0);
  }

  pushId(id: number, priority: number): void {
    const { ids, priorities } = this;
    let index = this.size++;
    while (index > 0) {
      const parentIndex = (index - 1) >> 1;
      const parentPriority = priorities[parentIndex] ?? 0;
      if (parentPriority <= priority) break;
      ids[index] = ids[parentIndex] ?? 0;
      priorities[index] = parentPriority;
      index = parentIndex;
    }
    ids[index] = id;
    priorities[index] = priority;
  }

  popId(): number {
    const { ids, priorities } = this;
    const topId = ids[0] ?? 0;
    const size = --this.size;
    const priority = priorities[size] ?? 0;
    let index = 0;
    for (let childIndex = 1; childIndex < size; childIndex = 2 * index + 1) {
      if ((priorities[childIndex + 1] ?? 0) < (priorities[childIndex] ?? 0)) childIndex += 1;
      const childPriority = priorities[childIndex] ?? 0;
      if (childPriority >= priority) break;
      ids[index] = ids[childIndex] ?? 0;
      priorities[index] = childPriority;
      index = childIndex;
    }
    ids[index] = ids[size] ?? 0;
    priorities[index] = priority;
    return topId;
  }
}
