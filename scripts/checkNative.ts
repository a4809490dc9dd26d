/** Checks as much of the phone builds as is possible without Apple's and Google's SDKs. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'build/native';
const TARGET_SIZE_MB = 6;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e)\/|\.test\.tsx?$|^node_modules\/react-native-web\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function runNodeScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...args], { encoding: 'utf8' });
}

function runReactNativeCli(args: string[]): string {
  return runNodeScript('node_modules/react-native/cli.js', args);
}

/** Returns the bundle's source files, relative to the repository. */
function createBundle(platform: Platform, bundlePath: string): string[] {
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The Gradle and Xcode builds also leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

/** Returns the size of the bytecode. */
function compileBundle(bundlePath: string): number {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of the Gradle build. The source map takes the debug information out of the bytecode.
  const flags = ['-w', '-O', '-output-source-map', '-emit-binary'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

function checkBundle(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sources = createBundle(platform, bundlePath);
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);

  const sizeMb = (compileBundle(bundlePath) / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB of Hermes bytecode (target: at most ${TARGET_SIZE_MB} MB)`,
  );
}

function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  const libraries = Object.entries(dependencies);
  const unlinkedNames = libraries
    .filter(([, library]) => PLATFORMS.some(platform => !library.platforms[platform]))
    .map(([name]) => name);
  assert.deepEqual(unlinkedNames, [], 'Each native library must link on both platforms');
  console.log(`autolinking: ${libraries.length} libraries on both platforms`);
}

function checkCodegen(): void {
  const codegenDirectory = path.resolve(OUTPUT_DIRECTORY, 'codegen');
  runNodeScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${codegenDirectory}`,
  ]);
  const fileNames = readdirSync(codegenDirectory, { recursive: true, encoding: 'utf8' });
  const providersFileName = fileNames.find(name => name.endsWith('RCTModuleProviders.mm'));
  assert.ok(providersFileName, `Codegen wrote no RCTModuleProviders.mm to ${codegenDirectory}`);
  assert.ok(
    !readFileSync(path.join(codegenDirectory, providersFileName), 'utf8').includes('RNDatePicker'),
    'RCTModuleProviders.mm names RNDatePicker, which crashes at launch: run patch-package',
  );
  console.log('codegen: generated for both platforms, with the date picker patch');
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkBundle);
