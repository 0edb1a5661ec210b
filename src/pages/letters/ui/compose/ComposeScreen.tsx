import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DraftTextInput,
  SaveErrorNotice,
  SaveStatus,
  useAutosavedDraft,
} from '../../../../features/autosave-draft';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import type { ScreenProps } from '../../../../shared/navigation';
import { useServices } from '../../../../shared/services';
import { useStoreQuery } from '../../../../shared/storage';
import { spacing } from '../../../../shared/theme';
import { Notice, QueryScreen, Screen } from '../../../../shared/ui';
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
  /** Null while the draft is not stored. */
  savedAt: number | null;
  correspondents: Correspondent[];
}

function DraftScreen({ initialDraft, savedAt, correspondents }: DraftScreenProps): ReactNode {
  const t = useTranslate(lettersLocales);
  const { formatNumber } = useFormatter();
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

  const footer = (
    <>
      {autosave.saveError && (
        <SaveErrorNotice error={autosave.saveError} onRetry={autosave.flushDraft} />
      )}
      {draft.body.length > MAX_BODY_LENGTH && (
        <Notice isError message={t('bodyTooLong', { limit: formatNumber(MAX_BODY_LENGTH) })} />
      )}
      <SealButton draft={draft} recipient={recipient} onSealed={autosave.closeDraft} />
    </>
  );

  return (
    <Screen
      title={t('compose')}
      actions={
        draft.body !== '' && (
          <DeleteLetterButton letterId={draft.id} onDeleted={autosave.closeDraft} />
        )
      }
      footer={footer}
    >
      <View style={styles.header}>
        <RecipientField
          correspondents={correspondents}
          recipient={recipient}
          onChange={correspondentId => updateDraft({ correspondentId })}
        />
        <SaveStatus savedAt={savedAt} hasError={autosave.saveError !== null} />
      </View>
      <DraftTextInput
        autoFocus={recipient !== undefined && draft.body === ''}
        aria-label={t('body')}
        placeholder={t('bodyPlaceholder')}
        value={draft.body}
        onChangeText={body => updateDraft({ body })}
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
    const storedDraft = await findLetter(database, letterId);
    const initialDraft = storedDraft ?? {
      id: letterId,
      correspondentId: correspondentId ?? onlyCorrespondentId,
      body: '',
    };
    return { initialDraft, savedAt: storedDraft?.sentAt ?? null, correspondents };
  });
  return (
    <QueryScreen title={t('compose')} query={query}>
      {draftProps => <DraftScreen key={letterId} {...draftProps} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, marginTop: -spacing.sm } });
