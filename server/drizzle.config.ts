import { defineConfig } from 'drizzle-kit';
import { DIALECT } from './src/infra/database/dialect';

export default defineConfig({
  dialect: DIALECT,
  schema: './src/**/schema.ts',
  out: `./migrations/${DIALECT}`,
  casing: 'snake_case',
});
