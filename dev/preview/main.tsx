import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App, registerNotificationHandler, registerPlaybackHandler } from '../../src/app';
import { setLanguage } from '../../src/shared/i18n';
import { addSampleData } from '../samples/sampleData';
import { createPreviewServices } from './previewServices';
import { clearBrowserStores } from './standins/browserStores';

// The bottom sheet's text input calls this method, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// Screenshots switch the language without leaving the state that they show.
Object.assign(window, { setLanguage });

// A browser scrolls even a clipping view to show a focused field, which displaces an opening sheet.
function undoClippedScroll({ target }: Event): void {
  if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden')
    target.scrollTop = 0;
}
document.addEventListener('scroll', undoClippedScroll, { capture: true });

/** `?reinstall` first erases the app's data, and `?samples=files,notes` or `=all` adds samples. */
async function startApp(): Promise<void> {
  const query = new URLSearchParams(location.search);
  history.replaceState(null, '', location.pathname);
  if (query.has('reinstall')) await clearBrowserStores();

  const services = await createPreviewServices();
  const sampleNames = query.get('samples')?.split(',').filter(Boolean);
  if (sampleNames) await addSampleData(services, sampleNames);
  registerNotificationHandler(services);
  registerPlaybackHandler(services);
  createRoot(document.body.children[0]).render(<App services={services} />);
}

startApp();
