import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface ReleaseBundle {
  bundlePath: string;
  /** Relative to the project's root, in the bundle's order. Metro's polyfills come first. */
  sourcePaths: string[];
}

/** Returns the command's standard output. Throws if it exits with a non-zero status. */
function runCommand(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, { encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES });
}

export function runReactNative(...args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

export function buildReleaseBundle(platform: Platform, outputDirectory: string): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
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
    `--assets-dest=${path.join(outputDirectory, `assets-${platform}`)}`,
  );
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return { bundlePath, sourcePaths: sources.map(source => path.relative('.', source)) };
}

/** Returns the path of the bytecode. */
export function compileBytecode(scriptPath: string, flags: string[]): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermesc has no build for platform ${process.platform}`);
  const bytecodePath = `${scriptPath}.hbc`;
  const args = [...flags, '-w', '-emit-binary', '-out', bytecodePath, scriptPath];
  runCommand(path.resolve('node_modules/hermes-compiler/hermesc', hermescPath), args);
  return bytecodePath;
}
