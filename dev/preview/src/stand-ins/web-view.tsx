import type { WebViewProps } from '@business-travel/mobile/src/ports/web-view';
import type { ReactElement } from 'react';

const PAGE_STYLE = {
  flex: 1,
  display: 'grid',
  placeContent: 'center',
  padding: 24,
  background: '#fff',
  color: '#566178',
  font: '15px/1.4 system-ui',
  textAlign: 'center',
  overflowWrap: 'anywhere',
} as const;

/** Airline sites refuse to load in a frame, so the preview links to the page. */
export function BrowserWebView({ url }: WebViewProps): ReactElement {
  return (
    <div dir="ltr" style={PAGE_STYLE}>
      <p>On a phone, this page opens here:</p>
      <a href={url} target="_blank" rel="noreferrer">
        {url}
      </a>
    </div>
  );
}
