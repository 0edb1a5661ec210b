// Runs every step of a phone build that needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../package.json';
import { printBundleContent, readBundleSources, type BundleSource } from './bundleContent';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = path.resolve('build/phone');
const DEV_DIRECTORIES = ['dev', 'bench', 'e2e', 'scripts'];
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const BYTES_PER_MEGABYTE = 1_000_000;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const autolinkingSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});

/** Returns the command's standard output. Throws if it exits with a non-zero status. */
function runCommand(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, { encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES });
}

function runReactNative(...args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(name =>
    name.endsWith('.podspec'),
  );
}

function checkAutolinking(): void {
  const config = autolinkingSchema.parse(JSON.parse(runReactNative('config')));
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedPackages.length > 0) {
      throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`);
    }
  }
  console.log(`autolinking: ${nativePackages.length} native packages on both platforms`);
}

function checkCodegen(platform: Platform): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNative('codegen', `--platform=${platform}`, `--outputPath=${outputPath}`);
  if (!existsSync(outputPath)) throw new Error(`codegen wrote nothing to outputPath ${outputPath}`);
  console.log(`${platform}: codegen passed`);
}

function checkBundleSources(sources: BundleSource[]): void {
  const sourcePaths = sources.map(source => source.path);
  // Guards against a path format in which the search below would match nothing.
  if (!sourcePaths.includes('index.js')) throw new Error('sources lacks index.js');
  const devPaths = sourcePaths.filter(source =>
    DEV_DIRECTORIES.includes(source.split(path.sep)[0]),
  );
  if (devPaths.length > 0) {
    throw new Error(`The release bundle contains dev tooling: ${devPaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermesc has no build for platform ${process.platform}`);
  // -O0 reports the same syntax errors as an optimised build, in a fraction of the time.
  const args = ['-O0', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath];
  runCommand(path.resolve('node_modules/hermes-compiler/hermesc', hermescPath), args);
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also pass unminified code to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `assets-${platform}`)}`,
  );
  const sources = readBundleSources(bundlePath, sourceMapPath);
  checkBundleSources(sources);
  compileBytecode(bundlePath);
  console.log(`${platform}: the release bundle compiles and has no dev tooling`);
  console.log(`${platform}: ${formatFileSize(`${bundlePath}.hbc`)} of unoptimised bytecode`);
  console.log(`${platform}: ${formatFileSize(bundlePath)} of JavaScript, made up of`);
  printBundleContent(sources);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkReleaseBundle);
