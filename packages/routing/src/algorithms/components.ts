/** Labels each vertex with the first vertex of `roots` that reaches it. For an undirected graph these are its components. */
export function labelComponents(
  adjacency: number[][],
  roots: Iterable<number> = adjacency.keys(),
): Int32Array {
  const labels = new Int32Array(adjacency.length).fill(-1);
  for (const root of roots) {
    const stack = [root];
    for (let vertex = stack.pop(); vertex !== undefined; vertex = stack.pop()) {
      if (labels[vertex] !== -1) continue;
      labels[vertex] = root;
      stack.push(...(adjacency[vertex] ?? []));
    }
  }
  return labels;
}

function listPostOrder(adjacency: number[][]): number[] {
  const postOrder: number[] = [];
  const isVisited = new Uint8Array(adjacency.length);
  // The entry `~vertex` is popped when all descendants of the vertex are finished.
  const stack = [...adjacency.keys()];
  for (let entry = stack.pop(); entry !== undefined; entry = stack.pop()) {
    if (entry < 0) {
      postOrder.push(~entry);
    } else if (!isVisited[entry]) {
      isVisited[entry] = 1;
      stack.push(~entry, ...(adjacency[entry] ?? []));
    }
  }
  return postOrder;
}

export function reverseArcs(adjacency: number[][]): number[][] {
  const reversedAdjacency = adjacency.map((): number[] => []);
  adjacency.forEach((neighbors, vertex) => {
    for (const neighbor of neighbors) reversedAdjacency[neighbor]?.push(vertex);
  });
  return reversedAdjacency;
}

/** Kosaraju's algorithm. Vertices that can reach each other have the same label, which is one of them. */
export function labelStrongComponents(adjacency: number[][]): Int32Array {
  return labelComponents(reverseArcs(adjacency), listPostOrder(adjacency).reverse());
}
