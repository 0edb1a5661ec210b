import capitalize from 'lodash-es/capitalize';
import { getTranslate, type MessageKey } from '../../../../shared/i18n';
import { contactsLocales } from '../../locales';
import { formatLabel } from '../contact';
import type { VcardProperty } from './parseProperties';

const VENDOR_PREFIX = /^X-(?:MS-|EVOLUTION-|ANDROID-)?/;

// Bookkeeping of the exporting program, without its vendor prefix.
const METADATA_NAME =
  /^(?:VERSION|PRODID|UID|REV|CLASS|KIND|PROFILE|SOURCE|MAILER|CLIENTPIDMAP|SORT-STRING|FILE-AS|AB(?:UID|ADR|SHOWAS)|IRMC-LUID|IMAGE(?:HASH|TYPE)|(?:OL|COUCHDB|MOZILLA|ADDRESSING|SHARED-PHOTO|VND)-.*)$/;

const TITLE_KEYS: Partial<Record<string, MessageKey<typeof contactsLocales.english>>> = {
  ABDATE: 'extra.date',
  ABRELATEDNAMES: 'extra.relation',
  ADR: 'extra.address',
  ANNIVERSARY: 'extra.anniversary',
  BDAY: 'extra.birthday',
  CATEGORIES: 'extra.categories',
  IMADDRESS: 'extra.messaging',
  IMPP: 'extra.messaging',
  NICKNAME: 'extra.nickname',
  ORG: 'extra.organization',
  RELATED: 'extra.relation',
  ROLE: 'extra.role',
  TITLE: 'extra.jobTitle',
  URL: 'extra.website',
};

const DATE_NAMES = ['BDAY', 'ANNIVERSARY'];
const STRUCTURED_NAMES = ['ORG', 'CUSTOM'];

function formatValue(name: string, { value, components }: VcardProperty): string {
  if (DATE_NAMES.includes(name)) return value.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return STRUCTURED_NAMES.includes(name) ? components.filter(Boolean).join(', ') : value;
}

/** Returns "Title (label): value" for a property that has no field, and '' for metadata. */
export function formatNoteLine(property: VcardProperty): string {
  const name = property.name.replace(VENDOR_PREFIX, '');
  if (METADATA_NAME.test(name)) return '';
  const titleKey = TITLE_KEYS[name];
  const title = titleKey
    ? getTranslate(contactsLocales)(titleKey)
    : capitalize(name.replaceAll('-', ' '));
  const qualifier = property.label === '' ? '' : ` (${formatLabel(property.label)})`;
  return `${title}${qualifier}: ${formatValue(name, property)}`;
}
