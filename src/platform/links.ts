import { Linking } from 'react-native';
import type { Links } from '../shared/services';

export const links: Links = { openUrl: url => Linking.openURL(url) };
