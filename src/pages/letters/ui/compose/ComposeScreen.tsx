import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation, type ScreenProps } from '../../../../shared/navigation';
import { useStoreQuery } from '../../../../shared/storage';
import { createStyleHook, spacing, typography } from '../../../../shared/theme';
import {
  Button,
  Notice,
  QueryScreen,
  Screen,
  useInputAppearance,
  useToast,
} from '../../../../shared/ui';
import { lettersLocales } from '../../locales';
import { listCorrespondents } from '../../model/correspondentRepository';
import {
  LETTERS_RESOURCE,
  MAX_BODY_LENGTH,
  type Correspondent,
  type LetterDraft,
} from '../../model/letter';
import { findLetter } from '../../model/letterRepository';
import { shareDraft } from '../../model/shareLetter';
import { DeleteLetterButton } from '../DeleteLetterButton';
import { useLettersMutation } from '../useLettersMutation';
import { RecipientField } from './RecipientField';
import { useDraftEditor } from './useDraftEditor';

interface SealButtonProps {
  draft: LetterDraft;
  recipient: Correspondent | undefined;
}

function SealButton({ draft, recipient }: SealButtonProps): ReactNode {
  const t = useTranslate(lettersLocales);
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const sealing = useLettersMutation(
    (context, person: Correspondent) => shareDraft(context, person, draft),
    isShared => {
      if (!isShared) return;
      showToast({ message: t('sealed') });
      navigation.goBack();
    },
  );

  function sealDraft(): void {
    if (recipient) sealing.mutate(recipient);
    else showToast({ message: t('recipientRequired'), tone: 'info' });
  }

  const isBodyValid = draft.body.trim() !== '' && draft.body.length <= MAX_BODY_LENGTH;
  return (
    <Button
      icon="lock"
      label={t('sealAndShare')}
      isDisabled={!isBodyValid || sealing.isPending}
      onPress={sealDraft}
    />
  );
}

interface DraftScreenProps {
  initialDraft: LetterDraft;
  correspondents: Correspondent[];
}

function DraftScreen({ initialDraft, correspondents }: DraftScreenProps): ReactNode {
  const t = useTranslate(lettersLocales);
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const inputAppearance = useInputAppearance();
  const { draft, updateDraft, cancelPendingSave } = useDraftEditor(initialDraft);
  const recipient = correspondents.find(({ id }) => id === draft.correspondentId);

  return (
    <Screen
      title={t('compose')}
      layout="fixed"
      actions={
        draft.body !== '' && (
          <DeleteLetterButton letterId={draft.id} onBeforeDelete={cancelPendingSave} />
        )
      }
      subheader={
        <RecipientField
          correspondents={correspondents}
          recipient={recipient}
          onChange={correspondentId => updateDraft({ correspondentId })}
        />
      }
      footer={<SealButton draft={draft} recipient={recipient} />}
    >
      {draft.body.length > MAX_BODY_LENGTH && (
        <Notice isError message={t('bodyTooLong', { limit: formatNumber(MAX_BODY_LENGTH) })} />
      )}
      <TextInput
        {...inputAppearance}
        multiline
        autoFocus={recipient !== undefined && draft.body === ''}
        aria-label={t('body')}
        placeholder={t('bodyPlaceholder')}
        value={draft.body}
        onChangeText={body => updateDraft({ body })}
        style={styles.body}
      />
    </Screen>
  );
}

export default function ComposeScreen({ route }: ScreenProps<'LetterCompose'>): ReactNode {
  const t = useTranslate(lettersLocales);
  const { letterId, correspondentId } = route.params;
  const query = useStoreQuery([LETTERS_RESOURCE, 'draft', letterId], async ({ database }) => {
    const correspondents = await listCorrespondents(database);
    const onlyCorrespondentId = correspondents.length === 1 ? correspondents[0].id : null;
    const initialDraft = (await findLetter(database, letterId)) ?? {
      id: letterId,
      correspondentId: correspondentId ?? onlyCorrespondentId,
      body: '',
    };
    return { initialDraft, correspondents };
  });
  return (
    <QueryScreen title={t('compose')} query={query}>
      {draftProps => <DraftScreen key={letterId} {...draftProps} />}
    </QueryScreen>
  );
}

const useStyles = createStyleHook(colors => ({
  body: {
    ...typography.editor,
    flex: 1,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    color: colors.text,
    textAlignVertical: 'top',
  },
}));
