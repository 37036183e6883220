declare namespace NodeJS {
  /** The variables that the development tools read. The app itself reads none. */
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    PREVIEW_URL?: string;
  }
}

declare module '*.css';
