export * from './breeding';
export * from './pedigree';
export * from './care';
export * from './finances';
export * from './sales';
export * from './foaling';
export * from './horses';
export { settings } from './settings';
