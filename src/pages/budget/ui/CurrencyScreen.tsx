import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { useSetting } from '../../../shared/storage';
import { spacing } from '../../../shared/theme';
import {
  NoResultsState,
  RadioRow,
  Screen,
  SearchField,
  Text,
  VirtualList,
} from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { currencySetting, getCurrencyName, searchCurrencies } from '../model/currencies';

export default function CurrencyScreen({ navigation }: ScreenProps<'BudgetCurrency'>): ReactNode {
  const t = useTranslate(budgetLocales);
  const { locale } = useFormatter();
  const regionCode = useServices().region.getSettings().currencyCode;
  const [chosenCode, setChosenCode] = useSetting(currencySetting);
  const selectedCode = chosenCode ?? regionCode;
  const [leadingCodes] = useState([selectedCode, regionCode]);
  const [searchText, setSearchText] = useState('');
  const codes = searchCurrencies(searchText, leadingCodes, locale);

  function selectCurrency(code: string): void {
    setChosenCode(code);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('currency')}
      layout="fullBleed"
      subheader={
        <SearchField
          label={t('searchCurrencies')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {codes.length === 0 ? (
        <NoResultsState query={searchText} />
      ) : (
        <VirtualList
          items={codes}
          getKey={code => code}
          ListHeaderComponent={
            <Text variant="metadata" color="secondaryText" style={styles.hint}>
              {t('currencyHint')}
            </Text>
          }
          renderItem={code => (
            <RadioRow
              title={code}
              subtitle={getCurrencyName(code, locale)}
              isSelected={code === selectedCode}
              onPress={() => selectCurrency(code)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingVertical: spacing.sm } });
