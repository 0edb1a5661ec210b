import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { useOpenRoute, type ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { Button, MessageState, Notice, Panel, QueryScreen, Screen, Text } from '../../../shared/ui';
import { lettersLocales } from '../locales';
import type { Correspondent, Letter, LetterMessage } from '../model/letter';
import { useCorrespondents, useLetter } from '../model/letterQueries';
import { buildNewLetterRoute } from '../model/letterRoutes';
import { shareMessage } from '../model/shareLetter';
import { DeleteLetterButton } from './DeleteLetterButton';
import { ScanCardButton } from './ScanCardButton';
import { useLettersMutation } from './useLettersMutation';

interface ShareAgainButtonProps {
  recipient: Correspondent;
  message: LetterMessage;
}

function ShareAgainButton({ recipient, message }: ShareAgainButtonProps): ReactNode {
  const t = useTranslate(lettersLocales);
  const sharing = useLettersMutation(context => shareMessage(context, recipient, message));
  return (
    <Button
      variant="secondary"
      icon="share"
      label={t('shareAgain')}
      isDisabled={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}

function LetterAction({ letter }: { letter: Letter }): ReactNode {
  const t = useTranslate(lettersLocales);
  const openRoute = useOpenRoute();
  const { data: correspondents } = useCorrespondents();
  const { correspondentId, messageId, sentAt, body } = letter;
  if (!correspondents || messageId === null) return null;

  const person = correspondents.find(({ id }) => id === correspondentId);
  if (!person) return <Notice message={t('personRemoved')} />;
  if (letter.direction === 'out') {
    return <ShareAgainButton recipient={person} message={{ id: messageId, sentAt, body }} />;
  }
  return (
    <Button
      icon="pencil"
      label={t('reply')}
      onPress={() => openRoute(buildNewLetterRoute(person.id))}
    />
  );
}

function ReadableLetterScreen({ letter }: { letter: Letter }): ReactNode {
  const t = useTranslate(lettersLocales);
  const { formatDate, formatTime } = useFormatter();
  return (
    <Screen
      title={t('letter')}
      actions={<DeleteLetterButton letterId={letter.id} />}
      footer={<LetterAction letter={letter} />}
    >
      <Panel style={styles.envelope}>
        <Text variant="sectionLabel" color="secondaryText">
          {t(`direction.${letter.direction}`)}
        </Text>
        <Text variant="heading">{letter.correspondentLabel}</Text>
        <Text variant="metadata" color="secondaryText">
          {`${formatDate(letter.sentAt, 'full')} [${formatTime(letter.sentAt)}]`}
        </Text>
      </Panel>
      <Text variant="editor" selectable>
        {letter.body}
      </Text>
    </Screen>
  );
}

function FailedLetterScreen({ letterId }: { letterId: string }): ReactNode {
  const t = useTranslate(lettersLocales);
  return (
    <Screen
      title={t('letter')}
      layout="fullBleed"
      actions={<DeleteLetterButton letterId={letterId} />}
      subheader={<Notice isError message={t('refusal.notForThisPhone')} />}
      footer={<ScanCardButton />}
    >
      <MessageState icon="interface-essential-key-lock" message={t('failedHint')} />
    </Screen>
  );
}

export default function ReaderScreen({ route }: ScreenProps<'LetterReader'>): ReactNode {
  const t = useTranslate(lettersLocales);
  return (
    <QueryScreen title={t('letter')} query={useLetter(route.params.letterId)}>
      {letter =>
        letter.state === 'failed' ? (
          <FailedLetterScreen letterId={letter.id} />
        ) : (
          <ReadableLetterScreen letter={letter} />
        )
      }
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ envelope: { gap: spacing.xs, marginBottom: spacing.sm } });
