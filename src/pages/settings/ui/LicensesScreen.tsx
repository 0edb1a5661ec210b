import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { ListRow, Screen, Text, useIsLargeText, VirtualList } from '../../../shared/ui';
import { settingsLocales } from '../locales';
import { addBreakOpportunities } from '../model/addBreakOpportunities';
import licenses from '../model/licenses.generated.json';

export default function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  const t = useTranslate(settingsLocales);
  const isLargeText = useIsLargeText();
  return (
    <Screen title={t('licenses')} layout="fullBleed">
      <VirtualList
        ListHeaderComponent={
          <Text variant="small" color="secondaryText" style={styles.introduction}>
            {t('licensesIntro')}
          </Text>
        }
        items={licenses}
        getKey={({ name }) => name}
        renderItem={({ name, license }) => (
          <ListRow
            title={addBreakOpportunities(name)}
            subtitle={license}
            accessory={isLargeText ? null : undefined}
            onPress={() => navigation.navigate('License', { name })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.md },
});
