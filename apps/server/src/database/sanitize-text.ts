/** Removes NUL and replaces lone surrogates. PostgreSQL rejects a whole statement that contains either. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}
