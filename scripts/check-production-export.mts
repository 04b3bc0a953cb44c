import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|scripts|server|test|node_modules\/@noble)\//;

/** The paths of every module in the bundle of `platform`, relative to the project root. */
function readBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

function checkBundle(platform: string): void {
  const sources = readBundleSources(platform);
  // Without this check, a change in the path format would make the pattern match nothing.
  if (!sources.some((source) => /^\/?src\/app\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/app.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}

const exportArgs = [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  // The Hermes compiler's only Linux binary is for x64.
  ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
];
execFileSync('npx', ['expo', 'export', ...exportArgs], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { API_BASE_URL: 'https://api.example.com', EXPO_OFFLINE: '1', ...process.env },
});
PLATFORMS.forEach(checkBundle);
