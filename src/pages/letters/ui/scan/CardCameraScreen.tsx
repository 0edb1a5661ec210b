import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash-es/noop';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTranslate } from '../../../../shared/i18n';
import { useServices } from '../../../../shared/services';
import { FIXED_COLORS, spacing } from '../../../../shared/theme';
import { Notice, Screen, useLayoutSize } from '../../../../shared/ui';
import { lettersLocales } from '../../locales';
import type { Card } from '../../model/letter';
import { useCardScanner } from './useCardScanner';

const CAMERA_ASPECT_RATIO = 3 / 4;
const TARGET_WIDTH_FRACTION = 0.76;
const TARGET_CORNERS_PATH = 'M1 16V1H16M84 1H99V16M99 84V99H84M16 99H1V84';

interface CardCameraScreenProps {
  onCardSaved: (card: Card) => void;
  onCameraError: () => void;
}

export function CardCameraScreen({ onCardSaved, onCameraError }: CardCameraScreenProps): ReactNode {
  const t = useTranslate(lettersLocales);
  const { CameraView } = useServices();
  const isFocused = useIsFocused();
  const { refusal, handleFrame } = useCardScanner(onCardSaved);
  const [bounds, handleLayout] = useLayoutSize();
  const width = Math.min(bounds.width, bounds.height * CAMERA_ASPECT_RATIO);
  const targetSize = width * TARGET_WIDTH_FRACTION;

  return (
    <Screen title={t('scan')} backButton="close" layout="fullBleed">
      <View onLayout={handleLayout} style={styles.stage}>
        <View style={[styles.viewfinder, { width }]}>
          <CameraView
            isActive={isFocused}
            isTorchOn={false}
            onFrame={handleFrame}
            onReady={noop}
            onError={onCameraError}
          />
          <View aria-hidden>
            <Svg width={targetSize} height={targetSize} viewBox="0 0 100 100">
              <Path
                d={TARGET_CORNERS_PATH}
                fill="none"
                stroke={FIXED_COLORS.cameraOutline}
                strokeWidth={1.5}
              />
            </Svg>
          </View>
        </View>
      </View>
      <View style={styles.hint}>
        <Notice
          isError={refusal !== null}
          message={refusal === null ? t('scanHint') : t(`scanRefusal.${refusal}`)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewfinder: { aspectRatio: CAMERA_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  // The minimum height keeps the picture still when the message's line count changes.
  hint: {
    justifyContent: 'center',
    minHeight: 96,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
