/** Printable ASCII without "%" and "|", which have a meaning in a serialized row. */
const DIGITS =
  '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ !"#$&\'()*+,-./:;<=>?@[\\]^_`{}~';
/** By character code. */
const DIGIT_VALUES = Array.from({ length: 128 }, (_value, code) => DIGITS.indexOf(String.fromCharCode(code)));

/** `value` is a non-negative safe integer. */
export function encodeBase93(value: number): string {
  const lastDigit = DIGITS.charAt(value % DIGITS.length);
  return value < DIGITS.length ? lastDigit : encodeBase93(Math.floor(value / DIGITS.length)) + lastDigit;
}

export function decodeBase93(text: string): number {
  let value = 0;
  for (let index = 0; index < text.length; index += 1)
    value = value * DIGITS.length + (DIGIT_VALUES[text.charCodeAt(index)] ?? 0);
  return value;
}
