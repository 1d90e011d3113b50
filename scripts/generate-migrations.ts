import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { ROOT } from './stale';

// The address only selects PostgreSQL's column types; nothing connects to it.
for (const DATABASE_URL of ['', 'postgres://localhost/unused']) {
  execSync(['drizzle-kit generate', ...process.argv.slice(2)].join(' '), {
    cwd: join(ROOT, 'server'),
    env: { ...process.env, DATABASE_URL },
    stdio: 'inherit',
  });
}
