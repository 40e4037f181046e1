import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { BYTES_PER_MEGABYTE } from '@/constants/units';
import { runExpo } from './run-command';

const MAX_ANDROID_BYTECODE_BYTES = 8 * BYTES_PER_MEGABYTE;
const LISTED_PACKAGE_COUNT = 10;
const ENTRY_FILE = 'index.tsx';
/** `dev/` is also linked as the workspace package `lulltide-dev`. */
const DEVELOPMENT_FILE_PATTERN = /^(dev|tests|e2e|node_modules\/lulltide-dev)\/|^(app|src|modules)\/.*\.test\.tsx?$/;

export interface Bundle {
  platform: 'ios' | 'android';
  bytecodeBytes: number;
  /** Each path is relative to the repository root. */
  sources: { path: string; characterCount: number }[];
}

interface ExportMetadata {
  fileMetadata: Record<Bundle['platform'], { bundle: string }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function readBundle(platform: Bundle['platform'], bytecodePath: string): Bundle {
  const { sources, sourcesContent }: SourceMap = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  return {
    platform,
    bytecodeBytes: statSync(bytecodePath).size,
    sources: sources.map((source, index) => ({
      path: source.replace(/^\//, ''),
      characterCount: sourcesContent[index]?.length ?? 0,
    })),
  };
}

export function exportBundles(outputDirectory: string): Bundle[] {
  // Metro caches inlined EXPO_PUBLIC_ values under TMPDIR. A separate one keeps the example URL out of a real build.
  const cacheDirectory = path.resolve(`${outputDirectory}-cache`);
  mkdirSync(cacheDirectory, { recursive: true });
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory], {
    TMPDIR: cacheDirectory,
  });
  const { fileMetadata }: ExportMetadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  return (['ios', 'android'] as const).map((platform) =>
    readBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

export function findBundleProblems({ platform, bytecodeBytes, sources }: Bundle): string[] {
  const paths = sources.map((source) => source.path);
  const problems = paths.filter((file) => DEVELOPMENT_FILE_PATTERN.test(file)).map((file) => `contains ${file}`);
  // If the source map changed its path format, the pattern would match nothing.
  if (!paths.includes(ENTRY_FILE)) problems.push(`has a source map that does not list ${ENTRY_FILE}`);
  if (platform === 'android' && bytecodeBytes > MAX_ANDROID_BYTECODE_BYTES) {
    problems.push(
      `has ${formatMegabytes(bytecodeBytes)} of bytecode; the limit is ${formatMegabytes(MAX_ANDROID_BYTECODE_BYTES)}`,
    );
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

/** Lists the largest packages by source text, because bytecode is not attributed to files. */
export function describeBundle({ platform, bytecodeBytes, sources }: Bundle): string {
  const sizesByPackage = new Map<string, number>();
  for (const { path: file, characterCount } of sources) {
    const name = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? '(app)';
    sizesByPackage.set(name, (sizesByPackage.get(name) ?? 0) + characterCount);
  }
  const packageLines = [...sizesByPackage]
    .sort(([, firstSize], [, secondSize]) => secondSize - firstSize)
    .slice(0, LISTED_PACKAGE_COUNT)
    .map(([name, size]) => `  ${formatMegabytes(size)} of source  ${name}`);
  const summary = `${platform}: ${formatMegabytes(bytecodeBytes)} of bytecode from ${sources.length} files`;
  return [summary, ...packageLines].join('\n');
}
