export * from './full-address';
export * from './match';
export * from './query';
export * from './street-address';
export * from './terms';
export { plainWords, standardWord } from './words';
