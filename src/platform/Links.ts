/** Ways out of the app. */
export interface Links {
  /** Opens a web address in the user's browser. Rejects when nothing can open it. */
  open(url: string): Promise<void>;
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>;
}
