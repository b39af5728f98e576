export interface WebViewProps {
  url: string;
}
