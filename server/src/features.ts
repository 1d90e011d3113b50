import { accountsFeature } from './accounts';
import { communityFeature } from './community';
import { dealsFeature } from './deals';
import { importsFeature } from './imports';
import { infraFeature } from './infra';
import { leadsFeature } from './leads';
import { loansFeature } from './loans';
import { operationsFeature } from './operations';
import { propertiesFeature } from './properties';
import { staffFeature } from './staff';
import { valuationFeature } from './valuation';
import type { Feature } from './infra/feature';

/** In order of dependence: each is prepared, and fills the demo, after those before it. */
export const FEATURES: readonly Feature[] = [
  infraFeature,
  accountsFeature,
  staffFeature,
  propertiesFeature,
  importsFeature,
  dealsFeature,
  valuationFeature,
  leadsFeature,
  loansFeature,
  communityFeature,
  operationsFeature,
];
