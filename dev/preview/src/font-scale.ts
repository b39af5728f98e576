import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web renders a `Text` or `TextInput` at most this many components above its element. */
const MAX_WRAPPER_DEPTH = 7;

/** The scaling props never reach the DOM, so they are read from React's record of the element. */
function getMaxFontScale(element: Element): number {
  let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1] as
    Fiber | null | undefined;
  for (let depth = 0; fiber && depth < MAX_WRAPPER_DEPTH; depth += 1, fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return 1;
}

/** Stands in for the phone's text size setting, which a browser lacks. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const scaledElements = new WeakSet<Element>();

  function scaleNewText(): void {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="color"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxFontScale(element));
      if (scale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      Object.assign(element.style, {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      });
    }
  }

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}
