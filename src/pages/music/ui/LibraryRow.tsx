import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import {
  AdaptiveRow,
  ClampedText,
  Icon,
  IconButton,
  MediaImage,
  Text,
  Touchable,
  type IconName,
} from '../../../shared/ui';
import { musicLocales } from '../locales';

const TILE_SIZE = 46;

interface LibraryRowProps {
  title: string;
  subtitle: string;
  /** Short text at the end of the row. */
  detail?: string;
  /** A third line. */
  status?: string;
  icon: IconName;
  coverPath?: string | null;
  /** Marks the track that the player holds. */
  isCurrent?: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
}

function RowTile({
  icon,
  coverPath,
  isCurrent,
}: Pick<LibraryRowProps, 'icon' | 'coverPath' | 'isCurrent'>): ReactNode {
  const styles = useStyles();
  if (coverPath && !isCurrent) return <MediaImage path={coverPath} style={styles.tile} />;
  return (
    <View style={[styles.tile, isCurrent && styles.currentTile]}>
      <Icon name={isCurrent ? 'audio-waveform' : icon} color={isCurrent ? 'background' : 'text'} />
    </View>
  );
}

/** A song or a folder. */
export function LibraryRow({
  title,
  subtitle,
  detail,
  status,
  onPress,
  onOpenMenu,
  ...tileProps
}: LibraryRowProps): ReactNode {
  const t = useTranslate(musicLocales);
  const styles = useStyles();
  return (
    <View style={styles.root}>
      <Touchable
        label={[title, subtitle, detail, status].filter(Boolean).join(', ')}
        aria-selected={tileProps.isCurrent}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={styles.content}
      >
        <RowTile {...tileProps} />
        <AdaptiveRow
          style={styles.labels}
          trailingContent={
            detail !== undefined && (
              <Text variant="metadata" color="secondaryText">
                {detail}
              </Text>
            )
          }
        >
          <ClampedText variant="rowTitle" numberOfLines={2}>
            {title}
          </ClampedText>
          <ClampedText variant="metadata" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </ClampedText>
          {status !== undefined && <Text variant="caption">{status}</Text>}
        </AdaptiveRow>
      </Touchable>
      <IconButton
        icon="more-vertical"
        color="secondaryText"
        label={t('actionsFor', { name: title })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

/** Holds a row's height while its record loads. */
export function LibraryRowPlaceholder(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.root}>
      <View style={styles.content}>
        <View style={styles.tile} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 1,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.strongFill,
  },
  currentTile: { backgroundColor: colors.text },
  labels: { flex: 1 },
}));
