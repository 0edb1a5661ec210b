import mapValues from 'lodash-es/mapValues';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { savedLocationSetting } from '../../../entities/saved-location';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { useSetting } from '../../../shared/storage';
import { spacing } from '../../../shared/theme';
import { Button, FieldRow, Section, TextField } from '../../../shared/ui';
import { locationLocales } from '../locales';
import { normalizeHemisphere, parseCoordinate, type Axis } from '../model/parseCoordinate';
import { useSaveLocation } from './useSaveLocation';

const AXES: Axis[] = ['latitude', 'longitude'];
const HEMISPHERE_KEYS = { N: 'north', S: 'south', E: 'east', W: 'west' } as const;
const PLACEHOLDERS = { latitude: '51.5 N', longitude: '0.12 W' };
const FRACTION_DIGIT_COUNT = 5;
const MAX_TEXT_LENGTH = 30;
// The decimal pads lack a minus sign and the hemisphere letters.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

export function CoordinatesForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const t = useTranslate(locationLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatNumber } = useFormatter();
  const [location] = useSetting(savedLocationSetting);
  const saveLocation = useSaveLocation('manual');
  const [editedTexts, setEditedTexts] = useState<Partial<Record<Axis, string>>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const hemisphereLabels = mapValues(HEMISPHERE_KEYS, key => t(key, { degrees: '' }).trim());
  const getText = (axis: Axis): string =>
    editedTexts[axis] ?? (location ? formatNumber(location[axis], FRACTION_DIGIT_COUNT) : '');
  const getDegrees = (axis: Axis): number | null =>
    parseCoordinate(normalizeHemisphere(getText(axis), hemisphereLabels), axis);

  function submitCoordinates(): void {
    setIsSubmitted(true);
    const [latitude, longitude] = AXES.map(getDegrees);
    if (latitude === null || longitude === null) return;
    // Saving unedited coordinates would reset a time zone that the user has chosen.
    if (AXES.some(axis => axis in editedTexts)) saveLocation({ latitude, longitude });
    onSaved();
  }

  return (
    <Section title={t('orByHand')} gap={spacing.lg}>
      <FieldRow>
        {AXES.map(axis => (
          <TextField
            key={axis}
            label={t(axis)}
            placeholder={PLACEHOLDERS[axis]}
            value={getText(axis)}
            onChangeText={text => setEditedTexts({ ...editedTexts, [axis]: text })}
            onSubmitEditing={submitCoordinates}
            keyboardType={KEYBOARD_TYPE}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_TEXT_LENGTH}
            errorMessage={
              isSubmitted && getDegrees(axis) === null ? t(`invalid.${axis}`) : undefined
            }
          />
        ))}
      </FieldRow>
      <Button label={tCommon('save')} onPress={submitCoordinates} />
    </Section>
  );
}
