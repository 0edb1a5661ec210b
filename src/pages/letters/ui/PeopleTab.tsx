import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useOpenRoute } from '../../../shared/navigation';
import {
  ActionSheet,
  Icon,
  MessageState,
  PersonRow,
  QueryContent,
  useConfirm,
  VirtualList,
  type SheetAction,
} from '../../../shared/ui';
import { lettersLocales } from '../locales';
import { formatFingerprint } from '../model/cardPayload';
import { removeCorrespondent, renameCorrespondent } from '../model/correspondentRepository';
import type { Correspondent } from '../model/letter';
import { useChangeLetters, useCorrespondents } from '../model/letterQueries';
import { buildNewLetterRoute } from '../model/letterRoutes';
import { RenameCardSheet } from './RenameCardSheet';

function CorrespondentList({ onSelect }: { onSelect: (person: Correspondent) => void }): ReactNode {
  const t = useTranslate(lettersLocales);
  return (
    <QueryContent query={useCorrespondents()}>
      {correspondents =>
        correspondents.length === 0 ? (
          <MessageState icon="phone-scan-qr-code-1" message={t('emptyPeople')} />
        ) : (
          <VirtualList
            items={correspondents}
            getKey={({ id }) => id}
            getGroupTitle={() => t('personCount', { count: correspondents.length })}
            renderItem={person => (
              <PersonRow
                name={person.label}
                detail={formatFingerprint(person.publicKey)}
                accessory={<Icon name="more-vertical" color="secondaryText" />}
                onPress={() => onSelect(person)}
              />
            )}
          />
        )
      }
    </QueryContent>
  );
}

export function PeopleTab(): ReactNode {
  const t = useTranslate(lettersLocales);
  const tCommon = useTranslate(commonLocales);
  const confirm = useConfirm();
  const openRoute = useOpenRoute();
  const { mutate: changeLetters } = useChangeLetters();
  const [menuPerson, setMenuPerson] = useState<Correspondent | null>(null);
  const [renamedPerson, setRenamedPerson] = useState<Correspondent | null>(null);

  async function confirmRemoval({ id, label }: Correspondent): Promise<void> {
    const isConfirmed = await confirm({
      title: t('removeTitle', { name: label }),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      isDestructive: true,
    });
    if (isConfirmed) changeLetters(transaction => removeCorrespondent(transaction, id));
  }

  const getActions = (person: Correspondent): SheetAction[] => [
    { icon: 'mail', label: t('write'), onPress: () => openRoute(buildNewLetterRoute(person.id)) },
    { icon: 'pencil', label: tCommon('rename'), onPress: () => setRenamedPerson(person) },
    {
      icon: 'trash',
      label: t('remove'),
      isDestructive: true,
      onPress: () => confirmRemoval(person),
    },
  ];

  return (
    <>
      <CorrespondentList onSelect={setMenuPerson} />
      {menuPerson && (
        <ActionSheet
          title={menuPerson.label}
          isUserTitle
          actions={getActions(menuPerson)}
          onClose={() => setMenuPerson(null)}
        />
      )}
      {renamedPerson && (
        <RenameCardSheet
          card={renamedPerson}
          saveLabel={(database, label) => renameCorrespondent(database, renamedPerson.id, label)}
          onClose={() => setRenamedPerson(null)}
        />
      )}
    </>
  );
}
