import { buildServer } from './server-bundle';

await buildServer();
