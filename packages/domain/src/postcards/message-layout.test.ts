import { describe, expect, it } from 'vitest';
import { computeMessageLayout } from './message-layout';

describe('computeMessageLayout', () => {
  it.each([
    ['Grüße z Łodzi', true],
    ['Привет', true],
    ['こんにちは', false],
    ['안녕하세요', false],
    ['مرحبا', false],
  ])('sets isHandwritten for "%s" to %s', (message, expected) => {
    expect(computeMessageLayout(message).isHandwritten).toBe(expected);
  });

  it.each([
    ['3 أيام في Paris', 'rtl'],
    ['Hello from دبي', 'ltr'],
  ])('takes the direction of "%s" from its first letter', (message, expected) => {
    expect(computeMessageLayout(message).direction).toBe(expected);
  });

  it('uses the smallest font for the longest message', () => {
    expect(computeMessageLayout('a'.repeat(200)).fontSize).toBe(3.5);
  });

  it('keeps every word of a message with too many lines', () => {
    expect(computeMessageLayout('a\n\nb\nc\nd\ne\nf\ng').text).toBe('a\nb\nc\nd\ne f g');
  });
});
