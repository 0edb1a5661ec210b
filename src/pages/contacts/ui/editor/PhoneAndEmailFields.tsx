import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { IconButton, TextButton, useIsLargeText } from '../../../../shared/ui';
import { contactsLocales } from '../../locales';
import { STANDARD_LABELS, type ContactFields } from '../../model/contact';
import { ContactTextField } from './ContactTextField';
import { LabelPicker } from './LabelPicker';

const LIST_NAMES = ['phones', 'emails'] as const;

const LIST_OPTIONS = {
  phones: { titleKey: 'phone', inputMode: 'tel', standardLabels: STANDARD_LABELS },
  emails: { titleKey: 'email', inputMode: 'email', standardLabels: ['home', 'work'] },
} as const;

interface LabeledValueFieldProps {
  listName: (typeof LIST_NAMES)[number];
  index: number;
  onRemove: () => void;
}

function LabeledValueField({ listName, index, onRemove }: LabeledValueFieldProps): ReactNode {
  const t = useTranslate(contactsLocales);
  const { titleKey, inputMode, standardLabels } = LIST_OPTIONS[listName];
  const title = index === 0 ? t(titleKey) : t(`numbered.${listName}`, { number: index + 1 });
  const isLargeText = useIsLargeText();
  const controls = (
    <>
      <LabelPicker
        name={`${listName}.${index}.label`}
        fieldTitle={title}
        standardLabels={standardLabels}
      />
      <IconButton
        icon="close"
        color="secondaryText"
        label={t('removeField', { field: title })}
        onPress={onRemove}
      />
    </>
  );
  return (
    <View>
      <ContactTextField
        name={`${listName}.${index}.value`}
        label={title}
        inputMode={inputMode}
        autoCapitalize="none"
        accessory={!isLargeText && controls}
      />
      {isLargeText && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}

export function PhoneAndEmailFields(): ReactNode {
  const t = useTranslate(contactsLocales);
  const lists = {
    phones: useFieldArray<ContactFields>({ name: 'phones' }),
    emails: useFieldArray<ContactFields>({ name: 'emails' }),
  };
  return (
    <>
      {LIST_NAMES.flatMap(listName =>
        lists[listName].fields.map(({ id }, index) => (
          <LabeledValueField
            key={id}
            listName={listName}
            index={index}
            onRemove={() => lists[listName].remove(index)}
          />
        )),
      )}
      <View style={styles.addButtons}>
        {LIST_NAMES.map(listName => (
          <TextButton
            key={listName}
            variant="add"
            label={t(LIST_OPTIONS[listName].titleKey)}
            accessibilityLabel={t(`add.${listName}`)}
            onPress={() => lists[listName].append({ value: '', label: '' })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'flex-end' },
  addButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    marginTop: -spacing.sm,
  },
});
