import type { Services } from '../../infra/services';

export async function ensureSampleMarket(_services: Services): Promise<void> {}
