import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useSetting } from '../../../shared/storage';
import { NoResultsState, RadioRow, Screen, SearchField, VirtualList } from '../../../shared/ui';
import { converterLocales } from '../locales';
import { searchUnits, type UnitMatch } from '../model/searchUnits';
import type { Unit } from '../model/unit';
import { getUnitPair, selectionSetting, selectUnit } from '../model/unitSelection';

export default function UnitsScreen({
  navigation,
  route,
}: ScreenProps<'ConverterUnits'>): ReactNode {
  const { side } = route.params;
  const t = useTranslate(converterLocales);
  const [selection, setSelection] = useSetting(selectionSetting);
  const [searchText, setSearchText] = useState('');
  const getName = (unit: Unit): string => t(`unit.${unit.id}`);
  const matches = searchUnits(searchText, selection.categoryId, getName);
  const selectedUnit = getUnitPair(selection)[side];

  function selectMatch(match: UnitMatch): void {
    setSelection(selectUnit(selection, side, match));
    navigation.popTo('Converter');
  }

  return (
    <Screen
      title={t(`side.${side}`)}
      layout="fullBleed"
      subheader={
        <SearchField label={t('searchUnits')} value={searchText} onChangeText={setSearchText} />
      }
    >
      {matches.length === 0 ? (
        <NoResultsState query={searchText} />
      ) : (
        <VirtualList
          items={matches}
          getKey={match => match.unit.id}
          getGroupTitle={match => t(`category.${match.categoryId}`)}
          renderItem={match => (
            <RadioRow
              title={getName(match.unit)}
              value={match.unit.symbol}
              isSelected={match.unit === selectedUnit}
              onPress={() => selectMatch(match)}
            />
          )}
        />
      )}
    </Screen>
  );
}
