import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { isListEmpty } from '../../../shared/storage';
import {
  ActionSheet,
  Button,
  IconButton,
  MessageState,
  NoResultsState,
  PagedList,
  PersonRow,
  Screen,
  SearchField,
} from '../../../shared/ui';
import { contactsLocales } from '../locales';
import { getGroupLetter } from '../model/contactOrder';
import { useContactSummaries } from '../model/contactQueries';
import { useContactExport } from './useContactExport';
import { useContactImport } from './useContactImport';

export default function ContactsScreen({ navigation }: ScreenProps<'Contacts'>): ReactNode {
  const t = useTranslate(contactsLocales);
  const tCommon = useTranslate(commonLocales);
  const [searchText, setSearchText] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const contacts = useContactSummaries(searchText);
  const { pickVcardFiles, importDialog } = useContactImport();
  const exportContacts = useContactExport();

  const openEditor = (): void => navigation.navigate('ContactEditor');
  const hasNoContacts = isListEmpty(contacts, searchText !== '');
  const listControls = {
    actions: (
      <IconButton
        icon="more-vertical"
        label={tCommon('more')}
        onPress={() => setIsMenuOpen(true)}
      />
    ),
    subheader: <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />,
    floatingAction: (
      <IconButton variant="floating" icon="plus" label={t('addContact')} onPress={openEditor} />
    ),
  };
  const noContactsState = (
    <MessageState icon="content-files-phone-book" message={t('empty')}>
      <Button icon="plus" label={tCommon('add')} onPress={openEditor} />
      <Button variant="secondary" label={t('importFile')} onPress={pickVcardFiles} />
    </MessageState>
  );

  return (
    <Screen title={t('title')} layout="fullBleed" {...(!hasNoContacts && listControls)}>
      <PagedList
        query={contacts}
        getKey={({ id }) => id}
        getGroupTitle={({ name }) => getGroupLetter(name)}
        renderItem={({ id, name, detail }) => (
          <PersonRow
            name={name}
            detail={detail}
            searchText={searchText}
            onPress={() => navigation.navigate('ContactDetail', { contactId: id })}
          />
        )}
        emptyState={hasNoContacts ? noContactsState : <NoResultsState query={searchText} />}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('title')}
          actions={[
            { icon: 'download', label: t('importFile'), onPress: pickVcardFiles },
            { icon: 'upload', label: t('exportAll'), onPress: exportContacts },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {importDialog}
    </Screen>
  );
}
