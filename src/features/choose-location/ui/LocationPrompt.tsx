import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { Button, MessageState, type IconName } from '../../../shared/ui';
import { locationLocales } from '../locales';
import { GpsButton } from './GpsButton';
import { LocationSheet } from './LocationSheet';

/** Fills a screen that needs a location while none is saved. */
export function LocationPrompt(props: { icon: IconName; message: string }): ReactNode {
  const t = useTranslate(locationLocales);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <MessageState {...props}>
      <GpsButton />
      <Button
        variant="secondary"
        label={t('enterCoordinates')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
    </MessageState>
  );
}
