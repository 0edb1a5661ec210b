import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { defineSetting, useSetting } from '../../../shared/storage';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import { Icon, Text, TextButton } from '../../../shared/ui';
import { unlockVaultLocales } from '../locales';
import { useVaultSession } from './VaultSessionProvider';

const declinedToolsSetting = defineSetting('vault.pinDeclinedToolIds', z.array(z.string()), []);

/** Offers to set the PIN, until one exists or the user has declined it in the tool `toolId`. */
export function PinOffer({ toolId }: { toolId: string }): ReactNode {
  const t = useTranslate(unlockVaultLocales);
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const { hasPin } = useVaultSession();
  const [declinedToolIds, setDeclinedToolIds] = useSetting(declinedToolsSetting);
  if (hasPin || declinedToolIds.includes(toolId)) return null;
  return (
    <View style={styles.root}>
      <Icon name="lock" />
      <View style={styles.content}>
        <Text variant="small">{t('offer')}</Text>
        <View style={styles.actions}>
          <TextButton label={t('setPin')} onPress={() => navigate('VaultUnlock')} />
          <TextButton
            label={t('notNow')}
            color="secondaryText"
            onPress={() => setDeclinedToolIds([...declinedToolIds, toolId])}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: 0,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  content: { flex: 1, paddingTop: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
}));
