import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { useOpenRoute } from '../../../shared/navigation';
import { createStyleHook, radii, sizes, spacing } from '../../../shared/theme';
import {
  AdaptiveRow,
  ClampedText,
  Icon,
  MessageState,
  PagedList,
  Text,
  Touchable,
} from '../../../shared/ui';
import { lettersLocales } from '../locales';
import type { Letter, LetterDirection } from '../model/letter';
import { useCorrespondents, useLetters } from '../model/letterQueries';
import { getLetterRoute } from '../model/letterRoutes';
import { ScanCardButton } from './ScanCardButton';

const ICON_BY_STATE = { draft: 'pencil', sealed: 'send', opened: 'mail', failed: 'lock' } as const;

function LetterRow({ letter }: { letter: Letter }): ReactNode {
  const t = useTranslate(lettersLocales);
  const { formatTimestamp } = useFormatter();
  const styles = useStyles();
  const openRoute = useOpenRoute();
  const isFailed = letter.state === 'failed';
  const title = letter.correspondentLabel ?? t(isFailed ? 'notOpened' : 'noRecipient');
  const preview = isFailed ? t('refusal.notForThisPhone') : letter.body.trim().replace(/\s+/g, ' ');
  const timestamp = formatTimestamp(letter.sentAt);

  return (
    <Touchable
      label={[title, timestamp, preview].join(', ')}
      onPress={() => openRoute(getLetterRoute(letter))}
      style={styles.row}
    >
      <View style={[styles.tile, (isFailed || letter.state === 'draft') && styles.pendingTile]}>
        <Icon name={ICON_BY_STATE[letter.state]} color={isFailed ? 'danger' : 'text'} />
      </View>
      <View style={styles.content}>
        <AdaptiveRow
          columnGap={spacing.sm}
          trailingContent={<Text variant="metadata" color="secondaryText">{`[${timestamp}]`}</Text>}
        >
          <ClampedText variant="rowTitle" numberOfLines={1}>
            {title}
          </ClampedText>
        </AdaptiveRow>
        <ClampedText
          variant="small"
          color={isFailed ? 'danger' : 'secondaryText'}
          numberOfLines={2}
        >
          {preview}
        </ClampedText>
      </View>
    </Touchable>
  );
}

function NoLettersState({ direction }: { direction: LetterDirection }): ReactNode {
  const t = useTranslate(lettersLocales);
  const { data: correspondents, isPending } = useCorrespondents();
  if (isPending) return null;
  return (
    <MessageState icon="email-envelope-close" message={t(`empty.${direction}`)}>
      {correspondents?.length === 0 && <ScanCardButton variant="secondary" />}
    </MessageState>
  );
}

export function LetterList({ direction }: { direction: LetterDirection }): ReactNode {
  const t = useTranslate(lettersLocales);
  const { formatDateGroup } = useFormatter();
  return (
    <PagedList
      query={useLetters(direction)}
      getKey={({ id }) => id}
      getGroupTitle={({ state, sentAt }) =>
        state === 'draft' ? t('drafts') : formatDateGroup(sentAt)
      }
      renderItem={letter => <LetterRow letter={letter} />}
      emptyState={<NoLettersState direction={direction} />}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.strongFill,
  },
  pendingTile: {
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.decoration,
    backgroundColor: colors.background,
  },
  content: { flex: 1 },
}));
