import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|scripts|server|test|node_modules\/@noble)\//;
const MAX_BYTECODE_BYTES = 6_500_000;
/** Three weights of Inter, and Ionicons. An import from a font package's index adds all its fonts. */
const EXPECTED_FONT_COUNT = 4;
// The Hermes compiler's only Linux binary is for x64.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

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

function checkSize(platform: string): void {
  const metadataPath = path.join(OUTPUT_DIRECTORY, 'metadata.json');
  const metadata: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));
  const files = metadata.fileMetadata[platform];
  if (!files) throw new Error(`${metadataPath} does not list ${platform}`);

  const fontCount = files.assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf').length;
  if (fontCount !== EXPECTED_FONT_COUNT) {
    throw new Error(
      `The ${platform} export has ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`,
    );
  }
  if (!CAN_COMPILE_BYTECODE) return;
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, files.bundle));
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${size} bytes, expected under ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`The ${platform} bytecode has ${size} bytes.`);
}

const exportArgs = [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
];
execFileSync('npx', ['expo', 'export', ...exportArgs], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { API_BASE_URL: 'https://api.example.com', EXPO_OFFLINE: '1', ...process.env },
});
PLATFORMS.forEach(checkBundle);
PLATFORMS.forEach(checkSize);
