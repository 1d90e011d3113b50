import type { Feature } from '../infra/feature';

export const importsFeature: Feature = { routes: [] };
