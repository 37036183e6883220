export interface Logger {
  /** Records a failure for developers. `operation` names what was attempted. */
  logError: (operation: string, error: unknown) => void;
}
