import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  playbackLocales,
  usePlaybackQueue,
  usePlaybackState,
  usePlayer,
} from '../../../../features/play-audio';
import { useTranslate } from '../../../../shared/i18n';
import { createStyleHook, radii, spacing } from '../../../../shared/theme';
import { Icon, IconButton, Touchable } from '../../../../shared/ui';
import { musicLocales } from '../../locales';

const LARGE_ICON_SIZE = 36;
const PLAY_BUTTON_SIZE = 72;

export function TransportButtons(): ReactNode {
  const t = useTranslate(musicLocales);
  const tPlayback = useTranslate(playbackLocales);
  const styles = useStyles();
  const player = usePlayer();
  const playAction = usePlaybackState(state => (state.isPlaying ? 'pause' : 'play'));
  const isShuffled = usePlaybackQueue().unshuffledIds !== null;
  const repeatMode = usePlaybackState(state => state.repeatMode);
  return (
    <View style={styles.root}>
      <IconButton
        icon="shuffle"
        label={t('shuffle')}
        isSelected={isShuffled}
        onPress={player.toggleShuffle}
      />
      <Touchable label={t('previous')} onPress={player.skipToPrevious} style={styles.skipButton}>
        <Icon name="prev" size={LARGE_ICON_SIZE} />
      </Touchable>
      <Touchable
        label={tPlayback(playAction)}
        onPress={player.togglePlayback}
        style={styles.playButton}
      >
        <Icon name={playAction} size={LARGE_ICON_SIZE} color="background" />
      </Touchable>
      <Touchable label={tPlayback('next')} onPress={player.skipToNext} style={styles.skipButton}>
        <Icon name="next" size={LARGE_ICON_SIZE} />
      </Touchable>
      <IconButton
        icon={repeatMode === 'one' ? 'repeat-1' : 'repeat'}
        label={t(`repeat.${repeatMode}`)}
        isSelected={repeatMode !== 'off'}
        onPress={player.cycleRepeatMode}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  skipButton: { padding: spacing.sm },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
}));
