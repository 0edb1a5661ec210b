import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { Section } from '../../../../shared/ui';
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
      <View style={styles.row}>
        <ContactTextField name="city" nextName="postalCode" label={t('city')} style={styles.cell} />
        <ContactTextField
          name="postalCode"
          nextName="region"
          label={t('postalCode')}
          autoCapitalize="characters"
          style={styles.cell}
        />
      </View>
      <View style={styles.row}>
        <ContactTextField
          name="region"
          nextName="country"
          label={t('region')}
          style={styles.cell}
        />
        <ContactTextField name="country" nextName="note" label={t('country')} style={styles.cell} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  cell: { flex: 1 },
});
