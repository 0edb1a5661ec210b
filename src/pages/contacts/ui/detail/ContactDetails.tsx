import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { useServices } from '../../../../shared/services';
import { sizes, spacing } from '../../../../shared/theme';
import { IconButton, Section, Text, Touchable, useToast } from '../../../../shared/ui';
import { contactsLocales } from '../../locales';
import {
  formatAddressLines,
  formatLabel,
  type Contact,
  type LabeledValue,
} from '../../model/contact';
import { buildCallUrl, buildEmailUrl, buildMessageUrl } from '../../model/contactUrls';
import { useOpenContactUrl } from './useOpenContactUrl';

function CopyableRow({ value, children }: { value: string; children: ReactNode }): ReactNode {
  const t = useTranslate(contactsLocales);
  const { clipboard } = useServices();
  const { showToast } = useToast();

  function copyValue(): void {
    clipboard.setText(value);
    showToast({ message: t('copied') });
  }

  return (
    <View style={styles.row}>
      {children}
      <IconButton
        icon="copy"
        color="secondaryText"
        label={t('copyValue', { value })}
        onPress={copyValue}
      />
    </View>
  );
}

interface ValueLinkProps extends LabeledValue {
  accessibilityLabel: string;
  url: string;
}

function ValueLink({ value, label, accessibilityLabel, url }: ValueLinkProps): ReactNode {
  const openUrl = useOpenContactUrl();
  const labelText = formatLabel(label);
  return (
    <Touchable
      label={[accessibilityLabel, labelText].filter(Boolean).join(', ')}
      onPress={() => openUrl(url)}
      style={styles.value}
    >
      <Text variant="rowTitle">{value}</Text>
      {labelText !== '' && (
        <Text variant="metadata" color="secondaryText">
          {labelText}
        </Text>
      )}
    </Touchable>
  );
}

function PhoneRow({ phone }: { phone: LabeledValue }): ReactNode {
  const t = useTranslate(contactsLocales);
  const openUrl = useOpenContactUrl();
  const { value } = phone;
  return (
    <CopyableRow value={value}>
      <ValueLink
        {...phone}
        accessibilityLabel={t('callNumber', { value })}
        url={buildCallUrl(value)}
      />
      {phone.label !== 'fax' && (
        <IconButton
          icon="message"
          color="secondaryText"
          label={t('messageNumber', { value })}
          onPress={() => openUrl(buildMessageUrl(value))}
        />
      )}
    </CopyableRow>
  );
}

function EmailRow({ email }: { email: LabeledValue }): ReactNode {
  const t = useTranslate(contactsLocales);
  const { value } = email;
  return (
    <CopyableRow value={value}>
      <ValueLink
        {...email}
        accessibilityLabel={t('emailAddress', { value })}
        url={buildEmailUrl(value)}
      />
    </CopyableRow>
  );
}

export function ContactDetails({ contact }: { contact: Contact }): ReactNode {
  const t = useTranslate(contactsLocales);
  const { phones, emails, note } = contact;
  const address = formatAddressLines(contact).join('\n');
  return (
    <>
      {phones.length > 0 && (
        <Section title={t('phone')} gap={spacing.xs}>
          {phones.map((phone, index) => (
            <PhoneRow key={index} phone={phone} />
          ))}
        </Section>
      )}
      {emails.length > 0 && (
        <Section title={t('email')} gap={spacing.xs}>
          {emails.map((email, index) => (
            <EmailRow key={index} email={email} />
          ))}
        </Section>
      )}
      {address !== '' && (
        <Section title={t('address')}>
          <CopyableRow value={address}>
            <View style={styles.value}>
              <Text selectable>{address}</Text>
            </View>
          </CopyableRow>
        </Section>
      )}
      {note !== '' && (
        <Section title={t('note')}>
          <Text selectable>{note}</Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -10 },
  value: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
