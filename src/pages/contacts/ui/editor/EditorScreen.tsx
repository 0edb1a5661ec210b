import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import type { ScreenProps } from '../../../../shared/navigation';
import { spacing } from '../../../../shared/theme';
import { Button, QueryScreen, Screen } from '../../../../shared/ui';
import { contactsLocales } from '../../locales';
import type { Contact } from '../../model/contact';
import { useContact } from '../../model/contactQueries';
import { AddressFields } from './AddressFields';
import { ContactTextField } from './ContactTextField';
import { PhoneAndEmailFields } from './PhoneAndEmailFields';
import { useContactForm } from './useContactForm';

function ContactFormScreen({ contact }: { contact?: Contact }): ReactNode {
  const t = useTranslate(contactsLocales);
  const tCommon = useTranslate(commonLocales);
  const { form, submitForm, isSaving } = useContactForm(contact);
  return (
    <Screen
      title={t('contact')}
      backButton="close"
      footer={<Button label={tCommon('save')} isDisabled={isSaving} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <View style={styles.fields}>
          <ContactTextField
            name="name"
            nextName="phones.0.value"
            label={tCommon('name')}
            autoFocus={!contact}
          />
          <PhoneAndEmailFields />
          <AddressFields isStreetMultiline={contact?.street.includes('\n') ?? false} />
          <ContactTextField
            name="note"
            label={t('note')}
            multiline
            autoCapitalize="sentences"
            autoCorrect
          />
        </View>
      </FormProvider>
    </Screen>
  );
}

function StoredContactEditor({ contactId }: { contactId: string }): ReactNode {
  const t = useTranslate(contactsLocales);
  return (
    <QueryScreen title={t('contact')} query={useContact(contactId)}>
      {contact => <ContactFormScreen contact={contact} />}
    </QueryScreen>
  );
}

export default function EditorScreen({ route }: ScreenProps<'ContactEditor'>): ReactNode {
  return route.params ? <StoredContactEditor {...route.params} /> : <ContactFormScreen />;
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
