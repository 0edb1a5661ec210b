import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { useServices, type PdfViewProps } from '../../../src/shared/services';

GlobalWorkerOptions.workerSrc = workerUrl;

const PAGE_WIDTH_PIXELS = 860;

async function renderPages(pdf: PDFDocumentProxy): Promise<HTMLCanvasElement[]> {
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({
      scale: PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width,
    });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
    const canvasContext = canvas.getContext('2d');
    if (canvasContext) await page.render({ canvasContext, viewport }).promise;
    canvases.push(canvas);
  }
  return canvases;
}

export default function BrowserPdfView(props: PdfViewProps): ReactNode {
  const { ref, path, password, initialPageNumber, backgroundColor, onPageChange, onError } = props;
  const { fileSystem } = useServices();
  const containerRef = useRef<HTMLDivElement>(null);
  const reportedPageNumber = useRef(0);

  function showPage(pageNumber: number): void {
    const page = containerRef.current?.querySelectorAll('canvas')[pageNumber - 1];
    containerRef.current?.scrollTo({ top: page?.offsetTop });
  }

  function reportPage(): void {
    if (!containerRef.current) return;
    const { scrollTop, clientHeight } = containerRef.current;
    const pages = [...containerRef.current.querySelectorAll('canvas')];
    const pageNumber = pages.filter(page => page.offsetTop <= scrollTop + clientHeight / 3).length;
    if (pageNumber !== reportedPageNumber.current) onPageChange(pageNumber, pages.length);
    reportedPageNumber.current = pageNumber;
  }

  useImperativeHandle(ref, () => ({ showPage }));

  const loadDocument = useEffectEvent(async () => {
    try {
      const pdf = await getDocument({ data: await fileSystem.readFile(path), password }).promise;
      const pages = await renderPages(pdf);
      await pdf.destroy();
      containerRef.current?.replaceChildren(...pages);
      showPage(initialPageNumber);
      reportPage();
    } catch (error) {
      onError(
        error instanceof Error && error.name === 'PasswordException' ? 'password' : 'damaged',
      );
    }
  });
  useEffect(() => {
    loadDocument();
  }, [path, password]);

  return (
    <div
      ref={containerRef}
      data-testid="pdf-view"
      onScroll={reportPage}
      style={{ position: 'relative', flex: '1 1 0', overflowY: 'auto', backgroundColor }}
    />
  );
}
