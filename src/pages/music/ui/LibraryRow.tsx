import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import {
  ActionRow,
  AdaptiveRow,
  ClampedText,
  Icon,
  IconButton,
  MediaImage,
  Text,
  type IconName,
} from '../../../shared/ui';
import { musicLocales } from '../locales';

const TILE_SIZE = 48;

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
    <ActionRow
      label={[title, subtitle, detail, status].filter(Boolean).join(', ')}
      aria-selected={tileProps.isCurrent}
      onPress={onPress}
      onLongPress={onOpenMenu}
      action={
        <IconButton
          icon="more-vertical"
          color="secondaryText"
          label={t('actionsFor', { name: title })}
          onPress={onOpenMenu}
        />
      }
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
        <ClampedText variant="metadata" color="secondaryText" numberOfLines={2}>
          {subtitle}
        </ClampedText>
        {status !== undefined && <Text variant="caption">{status}</Text>}
      </AdaptiveRow>
    </ActionRow>
  );
}

/** Holds a row's height while its record loads. */
export function LibraryRowPlaceholder(): ReactNode {
  const styles = useStyles();
  return <View style={[styles.tile, styles.placeholder]} />;
}

const useStyles = createStyleHook(colors => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.strongFill,
  },
  currentTile: { backgroundColor: colors.text },
  placeholder: { marginVertical: spacing.sm },
  labels: { flex: 1 },
}));
