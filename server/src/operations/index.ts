import { getServerHealth } from '@flipwright/core/api/operations';
import type { Feature } from '../infra/feature';
import { route } from '../infra/http/route';
import { addOperationsCommands } from './commands';
import { settleFilesPlace } from './files-place';
import { readHealth } from './health';

export const operationsFeature: Feature = {
  routes: [route(getServerHealth, readHealth)],
  addCommands: addOperationsCommands,
  prepare: ({ settings }) => settleFilesPlace(settings),
};
