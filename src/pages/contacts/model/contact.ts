import { getTranslate } from '../../../shared/i18n';
import { contactsLocales } from '../locales';

export const CONTACTS_RESOURCE = 'contacts';

/** Applies to each field. */
export const MAX_FIELD_LENGTH = 100_000;

export const STANDARD_LABELS = ['mobile', 'home', 'work', 'fax', 'pager'] as const;

export const ADDRESS_FIELDS = ['street', 'city', 'region', 'postalCode', 'country'] as const;

/** A phone number or an email address. */
export interface LabeledValue {
  value: string;
  /** One of `STANDARD_LABELS`, an imported card's own text, or empty. */
  label: string;
}

export type Address = Record<(typeof ADDRESS_FIELDS)[number], string>;

export interface ContactFields extends Address {
  name: string;
  phones: LabeledValue[];
  emails: LabeledValue[];
  note: string;
}

export interface Contact extends ContactFields {
  id: string;
}

/** A contact as a list shows it. */
export interface ContactSummary {
  id: string;
  name: string;
  /** The first phone, or else the first email, or else the city. */
  detail: string;
}

export const EMPTY_CONTACT: ContactFields = {
  name: '',
  phones: [],
  emails: [],
  street: '',
  city: '',
  region: '',
  postalCode: '',
  country: '',
  note: '',
};

/** Returns no lines for an empty address. */
export function formatAddressLines({
  street,
  city,
  region,
  postalCode,
  country,
}: Address): string[] {
  const locality = [city, region].filter(Boolean).join(', ');
  return [...street.split('\n'), `${locality} ${postalCode}`.trim(), country].filter(Boolean);
}

/** Translates a standard label, and returns any other unchanged. */
export function formatLabel(label: string): string {
  const standardLabel = STANDARD_LABELS.find(candidate => candidate === label);
  return standardLabel ? getTranslate(contactsLocales)(`label.${standardLabel}`) : label;
}
