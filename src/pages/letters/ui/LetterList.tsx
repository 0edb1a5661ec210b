import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { buildExcerpt } from '../../../shared/lib';
import { useOpenRoute } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import {
  AdaptiveRow,
  Avatar,
  ClampedText,
  MessageState,
  PagedList,
  PendingAvatar,
  Text,
  TouchableRow,
} from '../../../shared/ui';
import { lettersLocales } from '../locales';
import type { Letter, LetterDirection } from '../model/letter';
import { useCorrespondents, useLetters } from '../model/letterQueries';
import { getLetterRoute } from '../model/letterRoutes';
import { ScanCardButton } from './ScanCardButton';

function LetterAvatar({ letter }: { letter: Letter }): ReactNode {
  if (letter.state === 'failed') return <PendingAvatar icon="lock" color="danger" />;
  if (letter.state === 'draft') return <PendingAvatar icon="pencil" />;
  return <Avatar name={letter.correspondentLabel ?? ''} />;
}

const LetterRow = memo(function LetterRow({ letter }: { letter: Letter }): ReactNode {
  const t = useTranslate(lettersLocales);
  const { formatTimestamp } = useFormatter();
  const openRoute = useOpenRoute();
  const isFailed = letter.state === 'failed';
  const title = letter.correspondentLabel ?? t(isFailed ? 'notOpened' : 'noRecipient');
  const preview = isFailed ? t('refusal.notForThisPhone') : buildExcerpt(letter.body, '');
  const timestamp = formatTimestamp(letter.sentAt);

  return (
    <TouchableRow
      label={[title, timestamp, preview].join(', ')}
      onPress={() => openRoute(getLetterRoute(letter))}
    >
      <LetterAvatar letter={letter} />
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
    </TouchableRow>
  );
});

function NoLettersState({ direction }: { direction: LetterDirection }): ReactNode {
  const t = useTranslate(lettersLocales);
  const { data: correspondents, isPending } = useCorrespondents();
  if (isPending) return null;
  const hasNoPeople = correspondents?.length === 0;
  return (
    <MessageState
      icon="email-envelope-close"
      message={t(hasNoPeople ? 'emptyPeople' : `empty.${direction}`)}
    >
      {hasNoPeople && <ScanCardButton variant="secondary" />}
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

const styles = StyleSheet.create({ content: { flex: 1 } });
