import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslate } from '../../../../shared/i18n';
import { FIXED_COLORS, radii, spacing } from '../../../../shared/theme';
import { BlockMeter, Text } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import type { TrackerStore } from './useCameraCapture';

// Larger labels would hide the page that they refer to.
const MAX_LABEL_FONT_SCALE = 1.4;

/** Text over the camera picture. */
export function ViewfinderLabel({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.label}>
      <Text
        variant="smallStrong"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

interface CaptureHintProps {
  trackerStore: TrackerStore;
  isAutomatic: boolean;
}

export function CaptureHint({ trackerStore, isAutomatic }: CaptureHintProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const hint = useStore(trackerStore, tracker => tracker.hint);
  const countdownProgress = useStore(trackerStore, tracker => tracker.countdownProgress);
  if (!isAutomatic && hint !== 'tooDark' && hint !== 'moveCloser') return null;
  return (
    <ViewfinderLabel text={t(`hint.${hint}`)}>
      {hint === 'holdStill' && (
        <BlockMeter fraction={countdownProgress} blockCount={5} style={styles.countdown} />
      )}
    </ViewfinderLabel>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: FIXED_COLORS.cameraLabel,
  },
  text: { flexShrink: 1 },
  countdown: { width: 52 },
});
