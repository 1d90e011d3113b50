import type { Feature } from '../infra/feature';

export const loansFeature: Feature = { routes: [] };
