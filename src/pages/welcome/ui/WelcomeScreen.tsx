import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSetUpSetting } from '../../../entities/settings';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { useSetting } from '../../../shared/storage';
import { spacing } from '../../../shared/theme';
import {
  Button,
  PixelText,
  Screen,
  Text,
  ToolIcon,
  useIsLargeText,
  type IconName,
} from '../../../shared/ui';
import { welcomeLocales } from '../locales';

const ILLUSTRATION_ICONS: IconName[] = [
  'scanner',
  'content-files-notepad',
  'email-envelope-close',
  'business-products-safe',
  'music-walkman-cassette',
  'transportation-bicycle',
  'weather-cloud-sun-fine',
  'money-payments-accounting-calculator',
];
const ICONS_PER_ROW = 4;

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const t = useTranslate(welcomeLocales);
  const tCommon = useTranslate(commonLocales);
  const { secureStorage } = useServices();
  const [, setIsSetUp] = useSetting(isSetUpSetting);
  const icons = useIsLargeText() ? ILLUSTRATION_ICONS.slice(0, ICONS_PER_ROW) : ILLUSTRATION_ICONS;
  const startFresh = useMutation({
    mutationFn: () => secureStorage.deleteAllItems(),
    onSuccess: () => setIsSetUp(true),
  });

  return (
    <Screen
      footer={
        <>
          <Button label={t('startFresh')} onPress={() => startFresh.mutate()} />
          <Button
            variant="secondary"
            label={t('restoreBackup')}
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <View style={styles.content}>
        <View style={styles.illustration}>
          {icons.map(icon => (
            <ToolIcon key={icon} icon={icon} isHighlighted={icon === 'scanner'} />
          ))}
        </View>
        <PixelText size={32} align="center" role="heading">
          {tCommon('appName')}
        </PixelText>
        <Text align="center">{t('tagline')}</Text>
        <Text variant="metadata" color="secondaryText" align="center">
          {t('promises')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  illustration: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.lg,
    width: 280,
    marginBottom: spacing.xxl,
  },
});
