import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { createStyleHook, radii, spacing } from '../../../../shared/theme';
import {
  Avatar,
  Icon,
  Panel,
  Text,
  Touchable,
  useIsLargeText,
  type IconName,
} from '../../../../shared/ui';
import { contactsLocales } from '../../locales';
import type { Contact } from '../../model/contact';
import { buildCallUrl, buildEmailUrl, buildMessageUrl } from '../../model/contactUrls';
import { useOpenContactUrl } from './useOpenContactUrl';

interface ActionTileProps {
  icon: IconName;
  label: string;
  /** Undefined disables the tile. */
  url: string | undefined;
}

function ActionTile({ icon, label, url }: ActionTileProps): ReactNode {
  const styles = useStyles();
  const openUrl = useOpenContactUrl();
  const isLargeText = useIsLargeText();
  const color = url ? 'text' : 'decoration';
  return (
    <Touchable
      label={label}
      isDisabled={!url}
      onPress={() => url && openUrl(url)}
      style={[styles.tile, isLargeText && styles.largeTextTile]}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The contact's name, with one tap to call, message or email. */
export function ContactPanel({ contact }: { contact: Contact }): ReactNode {
  const t = useTranslate(contactsLocales);
  const styles = useStyles();
  const voicePhone = contact.phones.find(({ label }) => label !== 'fax');
  const mobilePhone = contact.phones.find(({ label }) => label === 'mobile') ?? voicePhone;
  const email = contact.emails.at(0);
  return (
    <Panel style={styles.panel}>
      <Avatar name={contact.name} isLarge />
      <Text variant="heading" role="heading" align="center" selectable style={styles.name}>
        {contact.name}
      </Text>
      <View style={styles.actions}>
        <ActionTile
          icon="phone"
          label={t('call')}
          url={voicePhone && buildCallUrl(voicePhone.value)}
        />
        <ActionTile
          icon="message"
          label={t('message')}
          url={mobilePhone && buildMessageUrl(mobilePhone.value)}
        />
        <ActionTile icon="mail" label={t('email')} url={email && buildEmailUrl(email.value)} />
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  name: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  largeTextTile: { width: '100%', flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
}));
