import type { Feature } from '../infra/feature';

export const leadsFeature: Feature = { routes: [] };
