import { useRef, useState } from 'react';
import type { LumaImage } from '../../../../shared/imaging/types';
import { usePlayHaptic } from '../../../../shared/ui';
import { addScannedCard, type ScanRefusal } from '../../model/addScannedCard';
import { decodeQrCode } from '../../model/decodeQrCode';
import type { Card } from '../../model/letter';
import { useLettersMutation } from '../useLettersMutation';

// Decoding runs on the JavaScript thread, which needs this time between frames to handle touches.
const FRAME_PAUSE_MS = 150;

interface CardScanner {
  /** Why the last code was not accepted. */
  refusal: ScanRefusal | null;
  handleFrame: (frame: LumaImage) => Promise<void>;
}

export function useCardScanner(onCardSaved: (card: Card) => void): CardScanner {
  const playHaptic = usePlayHaptic();
  const lastPayload = useRef<string>(null);
  const [refusal, setRefusal] = useState<ScanRefusal | null>(null);
  const saving = useLettersMutation(addScannedCard, result => {
    const isRefused = typeof result === 'string';
    playHaptic(isRefused ? 'warning' : 'success');
    if (isRefused) setRefusal(result);
    else onCardSaved(result);
  });

  async function handleFrame(frame: LumaImage): Promise<void> {
    const payload = decodeQrCode(frame);
    // A code that stays in view is handled once.
    if (payload !== null && payload !== lastPayload.current) saving.mutate(payload);
    lastPayload.current = payload;
    await new Promise<void>(resolve => setTimeout(resolve, FRAME_PAUSE_MS));
  }

  return { refusal, handleFrame };
}
