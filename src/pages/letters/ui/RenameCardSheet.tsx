import type { ReactNode } from 'react';
import type { SqlExecutor } from '../../../shared/database';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { NameSheet } from '../../../shared/ui';
import { MAX_LABEL_LENGTH, type Card } from '../model/letter';
import { useChangeLetters } from '../model/letterQueries';

interface RenameCardSheetProps {
  card: Card;
  saveLabel: (database: SqlExecutor, label: string) => Promise<void>;
  onClose: () => void;
}

export function RenameCardSheet({ card, saveLabel, onClose }: RenameCardSheetProps): ReactNode {
  const tCommon = useTranslate(commonLocales);
  const { mutate: changeLetters } = useChangeLetters(onClose);
  return (
    <NameSheet
      title={tCommon('rename')}
      initialName={card.label}
      maxLength={MAX_LABEL_LENGTH}
      onSubmit={label => changeLetters(transaction => saveLabel(transaction, label))}
      onClose={onClose}
    />
  );
}
