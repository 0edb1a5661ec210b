import { createRoot } from 'react-dom/client';
import { App, registerNotificationHandler, registerPlaybackHandler } from '../../src/app';
import { setLanguage } from '../../src/shared/i18n';
import { addSampleData } from '../samples/sampleData';
import { installWorkarounds } from './installWorkarounds';
import { createPreviewServices } from './previewServices';
import { BrowserFileSystem } from './standins/browserFileSystem';
import { clearBrowserStores } from './standins/browserStores';

installWorkarounds();

// Screenshots switch the language without leaving the state that they show.
Object.assign(window, { setLanguage });

/** `?reinstall` first erases the app's data, and `?samples=files,notes` or `=all` adds samples. */
async function startApp(): Promise<void> {
  const query = new URLSearchParams(location.search);
  history.replaceState(null, '', location.pathname);
  if (query.has('reinstall')) await clearBrowserStores();

  const services = createPreviewServices(await BrowserFileSystem.load());
  const sampleNames = query.get('samples')?.split(',').filter(Boolean);
  if (sampleNames) await addSampleData(services, sampleNames);
  registerNotificationHandler(services);
  registerPlaybackHandler(services);
  createRoot(document.body.children[0]).render(<App services={services} />);
}

startApp();
