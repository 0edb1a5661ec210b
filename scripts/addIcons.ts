// Usage: npm run icons -- ICON_NAME...
// Adds Pixelarticons or Streamline Pixel icons to the app's icon file, so that only the icons in
// use are bundled. To remove an icon, delete its line from that file.
import { icons as pixelarticons } from '@iconify-json/pixelarticons';
import { icons as streamlinePixel } from '@iconify-json/streamline-pixel';
import { readFileSync, writeFileSync } from 'node:fs';

const ICON_FILE_PATH = 'src/shared/ui/icons.generated.json';

interface IconShape {
  gridSize: number;
  paths: string[];
}

function findIconShape(name: string): IconShape {
  const iconSet = [pixelarticons, streamlinePixel].find(({ icons }) => name in icons);
  if (!iconSet?.width) throw new Error(`No icon set contains name "${name}"`);
  const paths = [...iconSet.icons[name].body.matchAll(/ d="([^"]+)"/g)].map(match => match[1]);
  return { gridSize: iconSet.width, paths };
}

const shapes: Record<string, IconShape> = JSON.parse(readFileSync(ICON_FILE_PATH, 'utf8'));
for (const name of process.argv.slice(2)) shapes[name] = findIconShape(name);

const lines = Object.keys(shapes)
  .sort()
  .map(name => `  "${name}": ${JSON.stringify(shapes[name])}`);
writeFileSync(ICON_FILE_PATH, `{\n${lines.join(',\n')}\n}\n`);
