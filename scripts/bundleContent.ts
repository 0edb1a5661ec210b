import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const LISTED_PACKAGE_COUNT = 20;
const BYTES_PER_KILOBYTE = 1000;
// Metro wraps each module in one call of `__d`, at the start of a line.
const MODULE_START = /^(?=__d\(function)/m;
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface BundleSource {
  /** Relative to the project's root. */
  path: string;
  /** The size of the transformed module. It is 0 for Metro's prelude and polyfills. */
  sizeBytes: number;
}

/** The source map lists the modules in the bundle's order, and the entry file is the first. */
export function readBundleSources(bundlePath: string, sourceMapPath: string): BundleSource[] {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const sourcePaths = sources.map(source => path.relative('.', source));
  const modules = readFileSync(bundlePath, 'utf8').split(MODULE_START).slice(1);
  const entryIndex = sourcePaths.indexOf('index.js');
  return sourcePaths.map((sourcePath, index) => ({
    path: sourcePath,
    sizeBytes: Buffer.byteLength(modules[index - entryIndex] ?? ''),
  }));
}

function getPackageName(source: BundleSource): string {
  const posixPath = source.path.replaceAll(path.sep, '/');
  const appPart = posixPath.includes('/locales/') ? '(app translations)' : '(app code)';
  return PACKAGE_NAME.exec(posixPath)?.[1] ?? appPart;
}

export function printBundleContent(sources: BundleSource[]): void {
  const packages = Object.entries(groupBy(sources, getPackageName)).map(([name, modules]) => ({
    name,
    sizeBytes: sumBy(modules, 'sizeBytes'),
  }));
  const totalBytes = sumBy(packages, 'sizeBytes');
  const largestPackages = orderBy(packages, 'sizeBytes', 'desc').slice(0, LISTED_PACKAGE_COUNT);
  const remainder = {
    name: `(${packages.length - largestPackages.length} other packages)`,
    sizeBytes: totalBytes - sumBy(largestPackages, 'sizeBytes'),
  };
  console.table(
    [...largestPackages, remainder].map(({ name, sizeBytes }) => ({
      package: name,
      kB: Math.round(sizeBytes / BYTES_PER_KILOBYTE),
      percent: Number(((100 * sizeBytes) / totalBytes).toFixed(1)),
    })),
  );
}
