/** The view fills its parent. */
export interface WebViewProps {
  url: string;
  onUrlChange: (url: string) => void;
  /** The page did not load, or the system ended its process. */
  onError: () => void;
}
