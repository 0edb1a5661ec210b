// Usage: npm run licenses
// Writes the entries of the Licences screen. Run it after changing `dependencies`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/pages/settings/model/licenses.generated.json';

interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

/** Joins hard-wrapped lines, so that each paragraph wraps at the phone's width. */
function readLicenseText(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/[-=]{5,}/g, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function readPackageLicense(name: string): LicenseEntry {
  const directory = `node_modules/${name}`;
  const { license, author } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  const fileName = readdirSync(directory).find(entry => /^licen[sc]e(\.|$)/i.test(entry));
  const text = fileName
    ? readLicenseText(`${directory}/${fileName}`)
    : `Copyright ${author?.name ?? author ?? `the ${name} authors`}. Licence: ${license}.`;
  return { name, license, text };
}

const ASSET_LICENSES: LicenseEntry[] = [
  {
    name: 'Streamline Pixel',
    license: 'CC-BY-4.0',
    text: 'Icons by Streamline (streamlinehq.com), recoloured, under the Creative Commons Attribution 4.0 licence: creativecommons.org/licenses/by/4.0',
  },
  {
    name: 'Pixelarticons',
    license: 'MIT',
    text: 'Icons by Gerrit Halfmann (pixelarticons.com), under the MIT licence: opensource.org/license/mit',
  },
  {
    name: 'JetBrains Mono',
    license: 'OFL-1.1',
    text: readLicenseText('assets/licenses/JetBrainsMono.txt'),
  },
  {
    name: 'Press Start 2P',
    license: 'OFL-1.1',
    text: readLicenseText('assets/licenses/PressStart2P.txt'),
  },
];

const entries = [...ASSET_LICENSES, ...Object.keys(dependencies).map(readPackageLicense)];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries, null, 2)}\n`);
