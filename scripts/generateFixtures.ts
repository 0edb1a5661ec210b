// Writes dev/fixtures/<version in package.json>/. Run it once for each release.
import { execFileSync } from 'node:child_process';
import { bundleModelCode } from '../dev/node/bundleModelCode';

async function generateFixtures(): Promise<void> {
  const bundlePath = await bundleModelCode(require.resolve('../dev/fixtures/writeFixtures'));
  const env = { ...process.env, TZ: 'Europe/London' };
  execFileSync(process.execPath, [bundlePath], { stdio: 'inherit', env });
}

generateFixtures();
