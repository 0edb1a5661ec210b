import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ContentsEntry } from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import { createStyleHook, radii, sizes, spacing } from '../../../shared/theme';
import { ClampedText, Text, Touchable, VirtualList } from '../../../shared/ui';
import { readerLocales } from '../locales';
import type { ReaderTarget } from '../model/readerMessages';

const MAX_INDENT_DEPTH = 4;
const ROW_COUNT_ABOVE_CURRENT = 4;

export interface ContentsListProps {
  entries: ContentsEntry[];
  currentIndex: number;
  onSelect: (target: ReaderTarget) => void;
}

interface ContentsRowProps extends Pick<ContentsListProps, 'onSelect'> {
  entry: ContentsEntry;
  isCurrent: boolean;
}

function ContentsRow({ entry, isCurrent, onSelect }: ContentsRowProps): ReactNode {
  const t = useTranslate(readerLocales);
  const styles = useStyles();
  const { title, depth, sectionIndex, fragment } = entry;
  const indentStyle = { paddingLeft: spacing.md + Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg };

  if (sectionIndex === null) {
    return (
      <View style={[styles.heading, indentStyle]}>
        <Text variant="sectionLabel" color="secondaryText" role="heading">
          {title}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      label={isCurrent ? `${title}, ${t('currentChapter')}` : title}
      onPress={() => onSelect({ sectionIndex, fragment })}
      style={[styles.row, indentStyle, isCurrent && styles.currentRow]}
    >
      <ClampedText
        variant={depth === 0 ? 'rowTitle' : 'body'}
        color={isCurrent ? 'background' : 'text'}
        numberOfLines={3}
      >
        {title}
      </ClampedText>
    </Touchable>
  );
}

export function ContentsList({ entries, currentIndex, onSelect }: ContentsListProps): ReactNode {
  const indexedEntries = useMemo(() => [...entries.entries()], [entries]);
  const firstIndex = currentIndex - ROW_COUNT_ABOVE_CURRENT;
  return (
    <VirtualList
      items={indexedEntries}
      initialScrollIndex={firstIndex > 0 ? firstIndex : undefined}
      getKey={([index]) => String(index)}
      renderItem={([index, entry]) => (
        <ContentsRow entry={entry} isCurrent={index === currentIndex} onSelect={onSelect} />
      )}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: {
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.control,
  },
  currentRow: { backgroundColor: colors.text },
}));
