export function BrowserWebView(): null {
  return null;
}
