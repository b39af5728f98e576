import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../ports/web-view';

export function NativeWebView({ url, onUrlChange, onError }: WebViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      startInLoadingState
      allowsBackForwardNavigationGestures
      onNavigationStateChange={(navigation) => onUrlChange(navigation.url)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
