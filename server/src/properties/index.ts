import type { Feature } from '../infra/feature';

export const propertiesFeature: Feature = { routes: [] };
