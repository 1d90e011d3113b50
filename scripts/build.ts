import { buildServer } from './server-bundle';
import { buildWeb } from './web-build';

// Every command needs the server; only `serve` needs the web app.
const [command = 'serve'] = process.argv.slice(2);
await buildServer();
if (command === 'serve') await buildWeb();
