import { useEffect, useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import type { ScreenProps } from '../../../../shared/navigation';
import { usePermission } from '../../../../shared/services';
import { CAMERA_PALETTE, ThemeContext } from '../../../../shared/theme';
import { Screen } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { useChangeDraft, useDraft } from '../../model/scanQueries';
import { discardUnchangedDraft } from '../../model/scanRepository';
import { LeaveScanGuard } from '../LeaveScanGuard';
import { useIsEntryRoute } from '../scannerRoutes';
import { withDraftGate } from '../withDraftGate';
import { CameraScreen } from './CameraScreen';
import { NoCameraScreen } from './NoCameraScreen';
import { usePageInput, type PageInput } from './usePageInput';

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

/** A new scan must not continue an emptied edit, because saving would replace that document. */
function useEmptyEditCleanup(): void {
  const { data: draft } = useDraft();
  const { mutate: changeDraft } = useChangeDraft<boolean>();
  const isEmptyEdit = Boolean(draft?.documentId) && draft?.pages.length === 0;
  const needsCleanup = useIsEntryRoute() && isEmptyEdit;
  useEffect(() => {
    if (needsCleanup) changeDraft(discardUnchangedDraft);
  }, [changeDraft, needsCleanup]);
}

function CaptureScreen({ route }: ScreenProps<'ScannerCapture'>): ReactNode {
  useEmptyEditCleanup();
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
