import type { Feature } from '../infra/feature';

export const dealsFeature: Feature = { routes: [] };
