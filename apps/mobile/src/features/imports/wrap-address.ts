const ZERO_WIDTH_SPACE = '\u200b';

/** For display only. An e-mail address that is too long for its line then wraps before the domain. */
export function allowAddressWrap(address: string): string {
  return address.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
