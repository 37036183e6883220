export * from './breeding';
export * from './foaling';
export * from './horses';
export { settings } from './settings';
