export type PedigreeErrorCode = never;
