import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { useServices } from '../../../../shared/services';
import { useSetting } from '../../../../shared/storage';
import { IconButton, Screen, useIsOverlayOpen } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { useDraft } from '../../model/scanQueries';
import { CaptureHint, ViewfinderLabel } from './CaptureHint';
import { captureModeSetting, CaptureOptions } from './CaptureOptions';
import { ShutterRow } from './ShutterRow';
import { useCameraCapture, useIsTakingPhoto } from './useCameraCapture';
import type { PageInput } from './usePageInput';
import { Viewfinder } from './Viewfinder';

interface CameraScreenProps {
  pageInput: PageInput;
  onCameraError: () => void;
}

export function CameraScreen({ pageInput, onCameraError }: CameraScreenProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const { CameraView } = useServices();
  const isFocused = useIsFocused();
  const isOverlayOpen = useIsOverlayOpen();
  const isTakingPhoto = useIsTakingPhoto();
  const { data: draft } = useDraft();
  const [captureMode] = useSetting(captureModeSetting);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const isActive = isFocused && !isOverlayOpen && !pageInput.isImporting;
  const isAutomatic = captureMode === 'auto' && isActive && pageInput.acceptsPhoto;
  const isIdCard = draft?.layout === 'idCard';
  const capture = useCameraCapture(isAutomatic, pageInput.addCapturedPhoto);

  return (
    <Screen
      title={t(pageInput.isRetaking ? 'retake' : 'title')}
      backButton="close"
      layout="fullBleed"
      actions={
        hasTorch && (
          <IconButton
            icon={isTorchOn ? 'zap' : 'zap-off'}
            label={t('torch')}
            isSelected={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      footer={
        <>
          <CaptureOptions isRetaking={pageInput.isRetaking} />
          <ShutterRow
            pageInput={pageInput}
            lastPage={draft?.pages.at(-1)}
            onShutter={capture.takePhoto}
          />
        </>
      }
    >
      <Viewfinder
        capture={capture}
        camera={
          <CameraView
            ref={capture.cameraRef}
            // Stopping the camera would abort the photo that it is taking.
            isActive={isActive || isTakingPhoto}
            isTorchOn={isTorchOn}
            onFrame={capture.handleFrame}
            onReady={capabilities => setHasTorch(capabilities.hasTorch)}
            onError={onCameraError}
          />
        }
      >
        {isIdCard && !pageInput.isRetaking && (
          <ViewfinderLabel text={t(pageInput.pageCount % 2 === 0 ? 'cardFront' : 'cardBack')} />
        )}
        <CaptureHint trackerStore={capture.trackerStore} isAutomatic={isAutomatic} />
      </Viewfinder>
    </Screen>
  );
}
