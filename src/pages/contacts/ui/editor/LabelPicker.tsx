import uniq from 'lodash-es/uniq';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { sizes } from '../../../../shared/theme';
import { OptionSheet, Text, Touchable, useIsLargeText } from '../../../../shared/ui';
import { contactsLocales } from '../../locales';
import { formatLabel, type ContactFields } from '../../model/contact';

type LabelFieldName = `${'phones' | 'emails'}.${number}.label`;

interface LabelPickerProps {
  name: LabelFieldName;
  /** The visible name of the field that the label belongs to. */
  fieldTitle: string;
  standardLabels: readonly string[];
}

export function LabelPicker({ name, fieldTitle, standardLabels }: LabelPickerProps): ReactNode {
  const t = useTranslate(contactsLocales);
  const { field } = useController<ContactFields, LabelFieldName>({ name });
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabelText = (label: string): string => formatLabel(label) || t('noLabel');
  return (
    <>
      <Touchable
        label={t('labelOf', { field: fieldTitle, label: getLabelText(field.value) })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, !isLargeText && styles.inlineButton]}
      >
        <Text
          variant="caption"
          color="secondaryText"
          align="right"
          numberOfLines={1}
          style={styles.text}
        >
          {formatLabel(field.value) || t('label')}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={t('label')}
          values={uniq([...standardLabels, field.value, ''])}
          selectedValue={field.value}
          getLabel={getLabelText}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  inlineButton: { maxWidth: '30%' },
  text: { textDecorationLine: 'underline' },
});
