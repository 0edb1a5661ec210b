import { useState, type ReactNode } from 'react';
import { LANGUAGE_CHOICES, languageSetting, type LanguageChoice } from '../../../entities/settings';
import { LANGUAGE_NAMES, useLanguage, useTranslate } from '../../../shared/i18n';
import { useSetting } from '../../../shared/storage';
import { ListRow, OptionSheet } from '../../../shared/ui';
import { settingsLocales } from '../locales';

export function LanguageRow(): ReactNode {
  const t = useTranslate(settingsLocales);
  const language = useLanguage();
  const [selectedChoice, setChoice] = useSetting(languageSetting);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (choice: LanguageChoice): string =>
    choice === 'system' ? t('followPhone') : LANGUAGE_NAMES[choice];
  return (
    <>
      <ListRow
        icon="languages"
        title={t('language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('language')}
          values={LANGUAGE_CHOICES}
          selectedValue={selectedChoice}
          getLabel={getLabel}
          onChange={setChoice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
