export interface LinkOpener {
  /** Opens a `tel:` or `mailto:` URL. Rejects when no app handles it. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
