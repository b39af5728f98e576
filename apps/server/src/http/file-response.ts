/** A file that no cache may store. */
export function createFileResponse(
  body: string | Uint8Array<ArrayBuffer> | ReadableStream,
  contentType: string,
): Response {
  return new Response(body, {
    headers: { 'Content-Type': contentType, 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' },
  });
}
