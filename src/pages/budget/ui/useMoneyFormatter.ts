import { useMemo } from 'react';
import { useFormatter } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useSetting } from '../../../shared/storage';
import { currencySetting } from '../model/currencies';
import { createMoneyFormatter, type MoneyFormatter } from '../model/moneyFormatter';

export function useMoneyFormatter(): MoneyFormatter {
  const { region } = useServices();
  const { locale } = useFormatter();
  const [chosenCode] = useSetting(currencySetting);
  return useMemo(() => {
    const settings = region.getSettings();
    return createMoneyFormatter(chosenCode ?? settings.currencyCode, locale, settings);
  }, [chosenCode, locale, region]);
}
