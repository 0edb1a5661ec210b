import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { FieldRow, Section } from '../../../../shared/ui';
import { contactsLocales } from '../../locales';
import { ContactTextField } from './ContactTextField';

interface AddressFieldsProps {
  /** An imported street can have line breaks, which a single-line input would drop. */
  isStreetMultiline: boolean;
}

export function AddressFields({ isStreetMultiline }: AddressFieldsProps): ReactNode {
  const t = useTranslate(contactsLocales);
  return (
    <Section title={t('address')} gap={spacing.md}>
      <ContactTextField
        name="street"
        nextName={isStreetMultiline ? undefined : 'city'}
        label={t('street')}
        multiline={isStreetMultiline}
      />
      <FieldRow style={styles.row}>
        <ContactTextField name="city" nextName="postalCode" label={t('city')} />
        <ContactTextField
          name="postalCode"
          nextName="region"
          label={t('postalCode')}
          autoCapitalize="characters"
        />
      </FieldRow>
      <FieldRow style={styles.row}>
        <ContactTextField name="region" nextName="country" label={t('region')} />
        <ContactTextField name="country" nextName="note" label={t('country')} />
      </FieldRow>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
