import { describeBundle, findBundleProblems, type Bundle } from './bundles';

function buildBundle(paths: string[], overrides: Partial<Bundle> = {}): Bundle {
  const sources = paths.map((path) => ({ path, characterCount: 100_000 }));
  return { platform: 'android', bytecodeBytes: 8_000_000, sources, ...overrides };
}

test('a bundle of shipped files at the size limit has no problem', () => {
  expect(findBundleProblems(buildBundle(['index.tsx', 'src/store/now.ts', 'node_modules/expo/dev/a.js']))).toEqual([]);
});

test.each([
  'dev/stand-ins/fake-billing.ts',
  'node_modules/lulltide-dev/index.tsx',
  'tests/fixtures/backup.json',
  'e2e/support/fixtures.ts',
  'src/store/now.test.ts',
])('%s in a bundle is reported', (path) => {
  expect(findBundleProblems(buildBundle(['index.tsx', path]))).toEqual([`The android bundle contains ${path}`]);
});

test('a source map with another path format is reported', () => {
  expect(findBundleProblems(buildBundle(['home/app/index.tsx']))).toEqual([expect.stringContaining('does not list')]);
});

test('Android bytecode above 8 MB is reported', () => {
  const bundle = buildBundle(['index.tsx'], { bytecodeBytes: 8_000_001 });

  expect(findBundleProblems(bundle)).toEqual([expect.stringContaining('the limit is 8.00 MB')]);
});

test('the description sums the files of each package, largest first', () => {
  const bundle = buildBundle([
    'index.tsx',
    'node_modules/@sentry/core/a.js',
    'node_modules/a/node_modules/@sentry/core/b.js',
  ]);

  expect(describeBundle(bundle).split('\n')).toEqual([
    'android: 8.00 MB of bytecode from 3 files',
    '  0.20 MB of source  @sentry/core',
    '  0.10 MB of source  (app)',
  ]);
});
