import type { Feature } from '../infra/feature';

export const communityFeature: Feature = { routes: [] };
