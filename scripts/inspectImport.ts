// Usage: npm run -s inspect:import -- FILE
// Prints, as JSON, what the app's own importer reads from FILE, or the reason why it refuses it.
import { readdirSync } from 'node:fs';
import { extname, join } from 'node:path';

/** The exports of each file in `inspectors/`. */
interface Inspector {
  /** Lower case, with the dot. */
  EXTENSIONS: string[];
  inspectFile: (path: string) => Promise<unknown>;
}

async function findInspector(extension: string): Promise<Inspector> {
  for (const fileName of readdirSync(join(__dirname, 'inspectors'))) {
    const inspector: Inspector = await import(`./inspectors/${fileName}`);
    if (inspector.EXTENSIONS.includes(extension)) return inspector;
  }
  throw new Error(`No importer reads extension "${extension}"`);
}

async function printImport(path: string): Promise<void> {
  const { inspectFile } = await findInspector(extname(path).toLowerCase());
  console.log(JSON.stringify(await inspectFile(path), null, 2));
}

printImport(process.argv[2] ?? '').catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
