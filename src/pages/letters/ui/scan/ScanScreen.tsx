import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { usePermission } from '../../../../shared/services';
import { CAMERA_PALETTE, ThemeContext } from '../../../../shared/theme';
import { Button, MessageState, Screen } from '../../../../shared/ui';
import { lettersLocales } from '../../locales';
import type { Card } from '../../model/letter';
import { CardCameraScreen } from './CardCameraScreen';
import { CardSavedScreen } from './CardSavedScreen';

interface NoCameraScreenProps {
  message: string;
  children: ReactNode;
}

function NoCameraScreen({ message, children }: NoCameraScreenProps): ReactNode {
  const t = useTranslate(lettersLocales);
  return (
    <Screen title={t('scan')} backButton="close" layout="fullBleed">
      <MessageState icon="photography-camera-1" message={message}>
        {children}
      </MessageState>
    </Screen>
  );
}

export default function ScanScreen(): ReactNode {
  const t = useTranslate(lettersLocales);
  const tCommon = useTranslate(commonLocales);
  const { status, requestAccess } = usePermission('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [savedCard, setSavedCard] = useState<Card | null>(null);

  if (savedCard) return <CardSavedScreen publicKey={savedCard.publicKey} />;
  if (status === 'blocked' || status === 'requestable') {
    const label = status === 'blocked' ? tCommon('openSettings') : t('allowCamera');
    return (
      <NoCameraScreen message={t('cameraDenied')}>
        <Button label={label} onPress={requestAccess} />
      </NoCameraScreen>
    );
  }
  if (hasCameraFailed) {
    return (
      <NoCameraScreen message={t('cameraFailed')}>
        <Button label={tCommon('tryAgain')} onPress={() => setHasCameraFailed(false)} />
      </NoCameraScreen>
    );
  }
  return (
    <ThemeContext value={CAMERA_PALETTE}>
      {status === null ? (
        <Screen title={t('scan')} backButton="close" />
      ) : (
        <CardCameraScreen
          onCardSaved={setSavedCard}
          onCameraError={() => setHasCameraFailed(true)}
        />
      )}
    </ThemeContext>
  );
}
