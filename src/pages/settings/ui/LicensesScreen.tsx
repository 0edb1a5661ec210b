import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { ListRow, Screen, Text, VirtualList } from '../../../shared/ui';
import { settingsLocales } from '../locales';
import licenses from '../model/licenses.generated.json';

export default function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  const t = useTranslate(settingsLocales);
  return (
    <Screen
      title={t('licenses')}
      layout="fullBleed"
      subheader={
        <Text variant="small" color="secondaryText">
          {t('licensesIntro')}
        </Text>
      }
    >
      <VirtualList
        items={licenses}
        getKey={({ name }) => name}
        renderItem={({ name, license }) => (
          <ListRow
            title={name}
            subtitle={license}
            onPress={() => navigation.navigate('License', { name })}
          />
        )}
      />
    </Screen>
  );
}
