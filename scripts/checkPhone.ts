// Runs every step of a phone build that needs neither Xcode nor the Android SDK.
import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../package.json';
import {
  buildReleaseBundle,
  compileBytecode,
  PLATFORMS,
  runReactNative,
  type Platform,
} from './releaseBundle';

const OUTPUT_DIRECTORY = path.resolve('build/phone');
const DEV_DIRECTORIES = ['dev', 'bench', 'e2e', 'scripts'];

const autolinkingSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});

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

function checkBundleSources(sourcePaths: string[]): void {
  // Guards against a path format in which the search below would match nothing.
  if (!sourcePaths.includes('index.js')) throw new Error('sourcePaths lacks index.js');
  const devPaths = sourcePaths.filter(source =>
    DEV_DIRECTORIES.includes(source.split(path.sep)[0]),
  );
  if (devPaths.length > 0) {
    throw new Error(`The release bundle contains dev tooling: ${devPaths.join(', ')}`);
  }
}

function checkReleaseBundle(platform: Platform): void {
  const { bundlePath, sourcePaths } = buildReleaseBundle(platform, OUTPUT_DIRECTORY);
  checkBundleSources(sourcePaths);
  // -O0 reports the same syntax errors as an optimised build, in a fraction of the time.
  compileBytecode(bundlePath, ['-O0']);
  console.log(`${platform}: the release bundle compiles and has no dev tooling`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkReleaseBundle);
