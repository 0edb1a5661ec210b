import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useTranslate } from '../../../../shared/i18n';
import { useServices } from '../../../../shared/services';
import { defineSetting, useSetting } from '../../../../shared/storage';
import { IconButton, Screen, SegmentedControl, useIsOverlayOpen } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { useChangeDraft, useDraft } from '../../model/scanQueries';
import { setDraftLayout } from '../../model/scanRepository';
import { CaptureHint, ViewfinderLabel } from './CaptureHint';
import { ShutterRow } from './ShutterRow';
import { useCameraCapture } from './useCameraCapture';
import type { PageInput } from './usePageInput';
import { Viewfinder } from './Viewfinder';

const CAPTURE_MODES = ['auto', 'manual'] as const;
const captureModeSetting = defineSetting('scanner.captureMode', z.enum(CAPTURE_MODES), 'auto');

interface CameraScreenProps {
  pageInput: PageInput;
  onCameraError: () => void;
}

export function CameraScreen({ pageInput, onCameraError }: CameraScreenProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const { CameraView } = useServices();
  const isFocused = useIsFocused();
  const isOverlayOpen = useIsOverlayOpen();
  const { data: draft } = useDraft();
  const { mutate: changeDraft } = useChangeDraft();
  const [captureMode, setCaptureMode] = useSetting(captureModeSetting);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const isActive = isFocused && !isOverlayOpen && !pageInput.isImporting;
  const isAutomatic = captureMode === 'auto' && isActive;
  const isIdCard = draft?.layout === 'idCard';
  const capture = useCameraCapture(isAutomatic, pageInput.addCapturedPhoto);

  function toggleIdCard(): void {
    changeDraft(transaction => setDraftLayout(transaction, isIdCard ? 'document' : 'idCard'));
  }

  return (
    <Screen
      title={t(pageInput.isRetaking ? 'retake' : 'title')}
      backButton="close"
      layout="fullBleed"
      actions={
        <>
          <IconButton
            icon="card-id"
            label={t('idCard')}
            isSelected={isIdCard}
            onPress={toggleIdCard}
          />
          {hasTorch && (
            <IconButton
              icon={isTorchOn ? 'zap' : 'zap-off'}
              label={t('torch')}
              isSelected={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </>
      }
      footer={
        <>
          <View style={styles.modeControl}>
            <SegmentedControl
              label={t('captureMode')}
              values={CAPTURE_MODES}
              selectedValue={captureMode}
              getLabel={mode => t(`captureMode.${mode}`)}
              onChange={setCaptureMode}
            />
          </View>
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
            isActive={isActive}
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

const styles = StyleSheet.create({ modeControl: { alignSelf: 'center', minWidth: 198 } });
