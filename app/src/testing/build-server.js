const { execSync } = require('node:child_process');

// The test server's worker threads run the bundle.
module.exports = (_options, { rootDir }) =>
  void execSync('npx tsx scripts/build.ts server', { cwd: `${rootDir}/..`, stdio: 'inherit' });
