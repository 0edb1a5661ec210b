import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation, type ScreenProps } from '../../../../shared/navigation';
import { useServices } from '../../../../shared/services';
import { IconButton, QueryScreen, Screen, useConfirm } from '../../../../shared/ui';
import { contactsLocales } from '../../locales';
import type { Contact } from '../../model/contact';
import { useContact, useDeleteContact } from '../../model/contactQueries';
import { writeVcardFile } from '../../model/writeVcardFile';
import { ContactDetails } from './ContactDetails';
import { ContactPanel } from './ContactPanel';

function HeaderActions({ contact }: { contact: Contact }): ReactNode {
  const t = useTranslate(contactsLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { fileSystem, sharing } = useServices();
  const { mutate: deleteContact } = useDeleteContact(() => navigation.goBack());
  const { mutate: shareContact } = useMutation({
    mutationFn: async () =>
      sharing.shareFiles([await writeVcardFile(fileSystem, contact.name, [contact])]),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name: contact.name }),
      message: t('deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteContact(contact.id);
  }

  return (
    <>
      <IconButton icon="trash" label={t('deleteContact')} onPress={confirmDeletion} />
      <IconButton icon="share" label={t('shareContact')} onPress={shareContact} />
      <IconButton
        icon="pencil"
        label={tCommon('edit')}
        onPress={() => navigation.navigate('ContactEditor', { contactId: contact.id })}
      />
    </>
  );
}

export default function DetailScreen({ route }: ScreenProps<'ContactDetail'>): ReactNode {
  const t = useTranslate(contactsLocales);
  return (
    <QueryScreen title={t('contact')} query={useContact(route.params.contactId)}>
      {contact => (
        <Screen title={t('contact')} actions={<HeaderActions contact={contact} />}>
          <ContactPanel contact={contact} />
          <ContactDetails contact={contact} />
        </Screen>
      )}
    </QueryScreen>
  );
}
