import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  useSaveReadingPosition,
  type ReadingItem,
  type ReadingOutline,
  type ReadingPosition,
} from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import type { HtmlViewHandle } from '../../../shared/services';
import { useOpenExternalLink, useToast } from '../../../shared/ui';
import { readerLocales } from '../locales';
import { computeProgress, findLinkTarget } from './outlinePositions';
import {
  parseReaderEvent,
  type ReaderCommand,
  type ReaderTarget,
  type ViewportEvent,
} from './readerMessages';
import { useStyleVariables } from './useStyleVariables';

const EXTERNAL_LINK = /^(https?|mailto):/i;

interface TextNavigation {
  viewRef: RefObject<HtmlViewHandle | null>;
  sectionIndex: number;
  /** Null until the current section has been laid out. */
  viewport: (ViewportEvent & ReadingPosition) | null;
  areControlsVisible: boolean;
  /** Where the user was before following a link or moving the slider. */
  returnTarget: ReaderTarget | null;
  clearReturnTarget: () => void;
  showTarget: (target: ReaderTarget, options?: { canReturn: boolean }) => void;
  handleMessage: (text: string) => void;
}

function postCommand(view: HtmlViewHandle | null, command: ReaderCommand): void {
  view?.postMessage(JSON.stringify(command));
}

/** The app's side of the web view: which section it shows, where it is, and what a tap does. */
export function useTextNavigation(item: ReadingItem, outline: ReadingOutline): TextNavigation {
  const t = useTranslate(readerLocales);
  const { showToast } = useToast();
  const openExternalLink = useOpenExternalLink();
  const savePosition = useSaveReadingPosition(item.id);
  const variables = useStyleVariables();
  const viewRef = useRef<HtmlViewHandle>(null);
  // What the web view must show when it loads, also after the system has ended its process.
  const targetRef = useRef<ReaderTarget>({
    sectionIndex: item.sectionIndex,
    textOffset: item.textOffset,
  });
  const [sectionIndex, setSectionIndex] = useState(item.sectionIndex);
  const [viewport, setViewport] = useState<TextNavigation['viewport']>(null);
  const [returnTarget, setReturnTarget] = useState<ReaderTarget | null>(null);
  const [areControlsVisible, setAreControlsVisible] = useState(true);

  useEffect(() => postCommand(viewRef.current, { type: 'setStyle', variables }), [variables]);

  function showTarget(target: ReaderTarget, { canReturn } = { canReturn: false }): void {
    setReturnTarget(canReturn ? targetRef.current : null);
    targetRef.current = target;
    if (target.sectionIndex === sectionIndex) {
      postCommand(viewRef.current, { type: 'showLocation', location: target });
    } else {
      setViewport(null);
      setSectionIndex(target.sectionIndex);
    }
  }

  function reportBrokenLink(): void {
    setReturnTarget(null);
    if (viewport) targetRef.current = { sectionIndex, textOffset: viewport.textOffset };
    showToast({ message: t('brokenLink'), tone: 'info' });
  }

  function followLink(href: string): void {
    const target = findLinkTarget(outline, sectionIndex, href);
    if (target) showTarget(target, { canReturn: true });
    else if (EXTERNAL_LINK.test(href)) openExternalLink(href);
    else reportBrokenLink();
  }

  function updateViewport(event: ViewportEvent): void {
    const { textOffset, fraction } = event;
    const progress = computeProgress(outline, sectionIndex, fraction);
    targetRef.current = { sectionIndex, textOffset };
    setViewport({ ...event, sectionIndex, progress });
    savePosition({ sectionIndex, textOffset, progress });
  }

  function handleMessage(text: string): void {
    const event = parseReaderEvent(text);
    switch (event.type) {
      case 'ready':
        postCommand(viewRef.current, { type: 'setStyle', variables });
        return postCommand(viewRef.current, { type: 'showLocation', location: targetRef.current });
      case 'viewport':
        return updateViewport(event);
      case 'link':
        return followLink(event.href);
      case 'missingFragment':
        return reportBrokenLink();
      case 'previous':
        return showTarget({ sectionIndex: sectionIndex - 1, fraction: 1 });
      case 'next':
        return showTarget({ sectionIndex: sectionIndex + 1, textOffset: 0 });
      case 'tap':
        return setAreControlsVisible(areVisible => !areVisible);
    }
  }

  return {
    viewRef,
    sectionIndex,
    viewport,
    areControlsVisible,
    returnTarget,
    clearReturnTarget: () => setReturnTarget(null),
    showTarget,
    handleMessage,
  };
}
