import type { Feature } from '../infra/feature';

export const valuationFeature: Feature = { routes: [] };
