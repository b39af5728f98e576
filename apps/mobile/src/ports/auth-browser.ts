export interface AuthBrowser {
  /** Opens `url` in the system browser. Resolves to the URL that returned to the app, or to null if the user cancelled. */
  openAuthSession(url: string): Promise<string | null>;
}
