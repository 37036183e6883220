export interface ShareSheet {
  /**
   * Offers the `FileStore` file at `path` under its own file name, whose extension tells iOS the type. It resolves
   * alike on success and on cancel, so a share never proves that a copy exists.
   */
  shareFile: (path: string, mimeType: string) => Promise<void>;
}
