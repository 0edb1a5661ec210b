import { useRef, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { TEST_LAYER_KEY, TEST_PIN } from '../../testSecrets';
import { previewSettings } from '../previewSettings';
import { StandInControls } from './StandInControls';

function PreviewPage(): ReactNode {
  const [width, height] = useStore(previewSettings).screenSize.split('x');
  const frameRef = useRef<HTMLIFrameElement>(null);

  function restartApp(query: string): void {
    frameRef.current?.contentWindow?.location.replace(`app.html?${query}`);
  }

  function loadSampleData(): void {
    previewSettings.setState({ purchasedAt: new Date().toISOString() });
    restartApp('reinstall&samples=all');
  }

  return (
    <>
      <iframe ref={frameRef} title="Holdall" src="app.html" width={width} height={height} />
      <aside>
        <h1>Stand-ins</h1>
        <StandInControls />
        <button onClick={loadSampleData}>Replace with sample data</button>
        <small>
          Its PIN is {TEST_PIN}, and its layer key is “{TEST_LAYER_KEY}”.
        </small>
        <button onClick={() => restartApp('reinstall')}>Reinstall</button>
      </aside>
    </>
  );
}

createRoot(document.body.children[0]).render(<PreviewPage />);
