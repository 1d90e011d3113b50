export * from './arv';
export * from './comp';
export * from './filters';
export * from './memory-finder';
export * from './select';
export * from './valuation-date';
