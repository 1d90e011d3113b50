import type { Feature } from '../infra/feature';

export const operationsFeature: Feature = { routes: [] };
