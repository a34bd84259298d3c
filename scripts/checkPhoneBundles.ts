// Fails if a bundle from `npm run export:phone -- --source-maps` contains development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../output/phone/_expo/static/js');
const DEVELOPMENT_SOURCE =
  /^\/(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$|\/node_modules\/(sql\.js|react-native-web)\//;

/** Returns each module's path from the project root, with a leading slash. */
function readSourcePaths(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

for (const platform of ['ios', 'android']) {
  const sourcePaths = readSourcePaths(platform);
  // Without this, a missing source map or a new path format would pass the next assertion.
  assert(sourcePaths.includes('/src/App.tsx'), `No ${platform} source map lists /src/App.tsx`);

  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath));
  assert.deepEqual(developmentPaths, [], `The ${platform} bundle contains development code`);
  console.log(`${platform}: ${sourcePaths.length} modules, no development code`);
}
