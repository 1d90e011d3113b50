import type { Feature } from '../infra/feature';

export const staffFeature: Feature = { routes: [] };
