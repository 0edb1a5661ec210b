import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { SaveErrorNotice, useAutosavedDraft } from '../../../../features/autosave-draft';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import type { ScreenProps } from '../../../../shared/navigation';
import { useServices } from '../../../../shared/services';
import { useStoreQuery } from '../../../../shared/storage';
import { createStyleHook, spacing, typography } from '../../../../shared/theme';
import { Notice, QueryScreen, Screen, useInputAppearance } from '../../../../shared/ui';
import { lettersLocales } from '../../locales';
import { listCorrespondents } from '../../model/correspondentRepository';
import {
  LETTERS_RESOURCE,
  MAX_BODY_LENGTH,
  type Correspondent,
  type LetterDraft,
} from '../../model/letter';
import { findLetter, saveDraft } from '../../model/letterRepository';
import { DeleteLetterButton } from '../DeleteLetterButton';
import { RecipientField } from './RecipientField';
import { SealButton } from './SealButton';

interface DraftScreenProps {
  initialDraft: LetterDraft;
  correspondents: Correspondent[];
}

function DraftScreen({ initialDraft, correspondents }: DraftScreenProps): ReactNode {
  const t = useTranslate(lettersLocales);
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const inputAppearance = useInputAppearance();
  const { clock } = useServices();
  const [draft, setDraft] = useState(initialDraft);
  const autosave = useAutosavedDraft(LETTERS_RESOURCE, draft, ({ database }, changedDraft) =>
    saveDraft(database, changedDraft, clock.getTime()),
  );
  const recipient = correspondents.find(({ id }) => id === draft.correspondentId);

  function updateDraft(changes: Partial<LetterDraft>): void {
    autosave.updateDraft(changes);
    setDraft(autosave.getDraft());
  }

  return (
    <Screen
      title={t('compose')}
      layout="fixed"
      actions={
        draft.body !== '' && (
          <DeleteLetterButton letterId={draft.id} onDeleted={autosave.closeDraft} />
        )
      }
      subheader={
        <RecipientField
          correspondents={correspondents}
          recipient={recipient}
          onChange={correspondentId => updateDraft({ correspondentId })}
        />
      }
      footer={<SealButton draft={draft} recipient={recipient} onSealed={autosave.closeDraft} />}
    >
      {autosave.saveError && (
        <SaveErrorNotice error={autosave.saveError} onRetry={autosave.flushDraft} />
      )}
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
