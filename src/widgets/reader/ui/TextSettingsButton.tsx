import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { useSetting } from '../../../shared/storage';
import { sizes } from '../../../shared/theme';
import { SegmentedControl, Sheet, StepperRow, Text, Touchable } from '../../../shared/ui';
import { readerLocales } from '../locales';
import {
  MAX_TEXT_SIZE,
  MIN_TEXT_SIZE,
  TEXT_SIZE_STEP,
  textSizeSetting,
  TYPEFACES,
  typefaceSetting,
} from '../model/readerSettings';

function TextSettingsForm(): ReactNode {
  const t = useTranslate(readerLocales);
  const { formatNumber } = useFormatter();
  const [textSize, setTextSize] = useSetting(textSizeSetting);
  const [typeface, setTypeface] = useSetting(typefaceSetting);
  return (
    <>
      <StepperRow
        title={t('textSize')}
        value={textSize}
        valueText={formatNumber(textSize)}
        minimum={MIN_TEXT_SIZE}
        maximum={MAX_TEXT_SIZE}
        step={TEXT_SIZE_STEP}
        onChange={setTextSize}
      />
      <SegmentedControl
        label={t('typeface')}
        values={TYPEFACES}
        selectedValue={typeface}
        getLabel={value => t(`typeface.${value}`)}
        onChange={setTypeface}
      />
    </>
  );
}

export function TextSettingsButton(): ReactNode {
  const t = useTranslate(readerLocales);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('textSettings')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Text variant="button" allowFontScaling={false}>
          {t('textSettingsSymbol')}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('appearance')} onClose={() => setIsSheetOpen(false)}>
          <TextSettingsForm />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
