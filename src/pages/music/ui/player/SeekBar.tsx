import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaybackState, usePlayer } from '../../../../features/play-audio';
import { useTranslate } from '../../../../shared/i18n';
import { formatDuration } from '../../../../shared/lib';
import { spacing } from '../../../../shared/theme';
import { BlockSlider, Text } from '../../../../shared/ui';
import { musicLocales } from '../../locales';

const BLOCK_HEIGHT = 16;

export function SeekBar({ durationSec }: { durationSec: number }): ReactNode {
  const t = useTranslate(musicLocales);
  const player = usePlayer();
  const positionSec = usePlaybackState(state => Math.floor(state.positionSec));
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const displayedSec =
    draggedFraction === null ? positionSec : Math.floor(draggedFraction * durationSec);
  return (
    <View>
      <BlockSlider
        label={t('position')}
        valueText={t('positionValue', {
          position: formatDuration(positionSec),
          duration: formatDuration(durationSec),
        })}
        fraction={Math.min(1, positionSec / durationSec)}
        blockHeight={BLOCK_HEIGHT}
        onDrag={setDraggedFraction}
        onChange={fraction => player.seekTo(fraction * durationSec)}
      />
      <View aria-hidden style={styles.times}>
        <Text variant="metadata" color="secondaryText">
          {formatDuration(displayedSec)}
        </Text>
        <Text
          variant="metadata"
          color="secondaryText"
        >{`-${formatDuration(durationSec - displayedSec)}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It overlaps the slider's touch target.
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
});
