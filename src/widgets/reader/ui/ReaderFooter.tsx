import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPercentRead } from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { BlockSlider, Text } from '../../../shared/ui';
import { readerLocales } from '../locales';

interface ReaderFooterProps {
  progress: number;
  label: string;
  /** Names the position under the finger during a drag. */
  describeProgress: (progress: number) => string;
  onSeek: (progress: number) => void;
}

export function ReaderFooter({
  progress,
  label,
  describeProgress,
  onSeek,
}: ReaderFooterProps): ReactNode {
  const t = useTranslate(readerLocales);
  const [draggedProgress, setDraggedProgress] = useState<number | null>(null);
  const percentText = t('percent', { percent: getPercentRead(draggedProgress ?? progress) });

  return (
    <View style={styles.root}>
      <BlockSlider
        label={t('progress')}
        fraction={progress}
        valueText={`${label}, ${percentText}`}
        blockHeight={8}
        onDrag={setDraggedProgress}
        onChange={onSeek}
      />
      <View style={styles.labels}>
        <Text
          variant="metadata"
          color="secondaryText"
          align="left"
          numberOfLines={1}
          style={styles.position}
        >
          {draggedProgress === null ? label : describeProgress(draggedProgress)}
        </Text>
        <Text variant="metadata" color="secondaryText">
          {percentText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.lg, marginTop: -spacing.md, pointerEvents: 'none' },
  position: { flex: 1 },
});
