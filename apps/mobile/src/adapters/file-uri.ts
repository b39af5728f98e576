/** The camera, picker and capture libraries return a URL on one platform and a bare path on the other. */
export function toFileUri(path: string): string {
  return path.startsWith('/') ? `file://${path}` : path;
}
