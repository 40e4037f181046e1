/** Checks what a store build would contain, without building one and without network access. See docs/release.md. */
import { describeBundle, exportBundles, findBundleProblems } from './release/bundles';
import { findStaleApiFiles } from './release/generated-files';
import { findNativeProblems, readNativeConfiguration } from './release/native-configuration';

const OUTPUT_DIRECTORY = 'build/release';

function checkBundles(): string[] {
  const bundles = exportBundles(`${OUTPUT_DIRECTORY}/bundles`);
  for (const bundle of bundles) console.log(describeBundle(bundle));
  return bundles.flatMap(findBundleProblems);
}

function reportProblems(checkName: string, problems: string[]): void {
  console.log([`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`, ...problems].join('\n  '));
  if (problems.length > 0) process.exitCode = 1;
}

async function checkRelease(): Promise<void> {
  reportProblems('native configuration', findNativeProblems(await readNativeConfiguration()));
  reportProblems('generated API files', findStaleApiFiles(`${OUTPUT_DIRECTORY}/api`));
  reportProblems('bundles', checkBundles());
}

void checkRelease();
