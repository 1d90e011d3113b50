import { execSync } from 'node:child_process';

export default function build() {
  execSync('npx tsx scripts/build.ts', { stdio: 'inherit' });
}
