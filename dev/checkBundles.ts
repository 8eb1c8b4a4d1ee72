// Exports the Android and iOS bundles, prints their sizes, and fails if one is too large or holds
// a module from dev/, test/ or e2e/.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/native';
const MAX_BUNDLE_SIZE_MB = 9;
const NON_PRODUCT_SOURCE = /^\/?(dev|test|e2e)\//;

// The Hermes compiler is published for x86-64 only on Linux.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function findBundleFaults(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  const bundlePath = path.join(directory, String(bundleName));
  const sizeMb = statSync(bundlePath).size / 1_000_000;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules`);

  const faults = sources.filter((source) => NON_PRODUCT_SOURCE.test(source));
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) faults.push('no src/App.tsx');
  if (hasHermesCompiler && sizeMb > MAX_BUNDLE_SIZE_MB)
    faults.push(`over ${MAX_BUNDLE_SIZE_MB} MB`);
  return faults.map((fault) => `${platform} bundle: ${fault}`);
}

const bytecodeFlag = hasHermesCompiler ? '' : '--no-bytecode';
execSync(`expo export --source-maps ${bytecodeFlag} --output-dir ${OUTPUT_DIRECTORY}`, {
  env: { EXPO_PUBLIC_API_URL: 'https://kinlight.example', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const bundleFaults = ['android', 'ios'].flatMap(findBundleFaults);
for (const fault of bundleFaults) console.error(fault);
process.exitCode = bundleFaults.length > 0 ? 1 : 0;
