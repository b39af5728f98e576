export function NativeWebView(): null {
  return null;
}
