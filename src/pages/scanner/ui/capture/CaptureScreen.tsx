import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import type { ScreenProps } from '../../../../shared/navigation';
import { usePermission } from '../../../../shared/services';
import { CAMERA_PALETTE, ThemeContext } from '../../../../shared/theme';
import { Button, MessageState, Screen } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { LeaveScanGuard } from '../LeaveScanGuard';
import { withDraftGate } from '../withDraftGate';
import { CameraScreen } from './CameraScreen';
import { usePageInput, type PageInput } from './usePageInput';

interface NoCameraScreenProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
  pageInput: PageInput;
}

function NoCameraScreen({
  message,
  actionLabel,
  onAction,
  pageInput,
}: NoCameraScreenProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const { pageCount, importPhotos, openReview } = pageInput;
  return (
    <Screen title={t('title')} layout="fullBleed">
      <MessageState icon="photography-camera-1" message={message}>
        <Button label={actionLabel} onPress={onAction} />
        <Button variant="secondary" label={t('usePhoto')} onPress={importPhotos} />
        {pageCount > 0 && (
          <Button
            variant="secondary"
            label={t('reviewPages', { count: pageCount })}
            onPress={openReview}
          />
        )}
      </MessageState>
    </Screen>
  );
}

function CaptureContent({ pageInput }: { pageInput: PageInput }): ReactNode {
  const t = useTranslate(scannerLocales);
  const tCommon = useTranslate(commonLocales);
  const { status, requestAccess } = usePermission('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (status === 'blocked' || status === 'requestable') {
    return (
      <NoCameraScreen
        message={t('cameraDenied')}
        actionLabel={status === 'blocked' ? tCommon('openSettings') : t('allowCamera')}
        onAction={requestAccess}
        pageInput={pageInput}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <NoCameraScreen
        message={t('cameraFailed')}
        actionLabel={tCommon('tryAgain')}
        onAction={() => setHasCameraFailed(false)}
        pageInput={pageInput}
      />
    );
  }
  return (
    <ThemeContext value={CAMERA_PALETTE}>
      {status === null ? (
        <Screen title={t('title')} backButton="close" />
      ) : (
        <CameraScreen pageInput={pageInput} onCameraError={() => setHasCameraFailed(true)} />
      )}
    </ThemeContext>
  );
}

function CaptureScreen({ route }: ScreenProps<'ScannerCapture'>): ReactNode {
  const pageInput = usePageInput(route.params?.retakePageId);
  return (
    <>
      <CaptureContent pageInput={pageInput} />
      {pageInput.importDialog}
      <LeaveScanGuard />
    </>
  );
}

export default withDraftGate(CaptureScreen);
