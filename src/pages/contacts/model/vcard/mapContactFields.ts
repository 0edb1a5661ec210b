import uniq from 'lodash-es/uniq';
import {
  formatAddressLines,
  MAX_FIELD_LENGTH,
  type Address,
  type ContactFields,
  type LabeledValue,
} from '../contact';
import { formatNoteLine } from './formatNoteLine';
import type { VcardProperty } from './parseProperties';
import { CardError } from './vcardErrors';

const FIELD_PROPERTY_NAMES = ['FN', 'N', 'TEL', 'EMAIL', 'ADR', 'LABEL', 'NOTE'];

function filterByName(properties: VcardProperty[], name: string): VcardProperty[] {
  return properties.filter(property => property.name === name);
}

/** Version 4.0 can write the value as a URI. */
function mapLabeledValue({ value, label }: VcardProperty): LabeledValue {
  return { value: value.replace(/^(?:tel|mailto):/i, ''), label };
}

function mapAddress(components: string[]): Address {
  const [poBox, extended, street, city = '', region = '', postalCode = '', country = ''] =
    components;
  const streetLines = [poBox, extended, street].filter(Boolean);
  return { street: streetLines.join('\n'), city, region, postalCode, country };
}

/** LABEL is the printed form of an ADR, so it counts only on a card that has no ADR. */
function listAddressProperties(properties: VcardProperty[]): VcardProperty[] {
  const addresses = filterByName(properties, 'ADR');
  if (addresses.length > 0) return addresses;
  return filterByName(properties, 'LABEL').map(property => ({
    ...property,
    name: 'ADR',
    components: [property.value],
  }));
}

function findName(properties: VcardProperty[]): string | undefined {
  const findFirst = (name: string): VcardProperty | undefined =>
    properties.find(property => property.name === name);
  const [family, given, additional, prefix, suffix] = findFirst('N')?.components ?? [];
  return [
    findFirst('FN')?.value,
    [prefix, given, additional, family, suffix].filter(Boolean).join(' '),
    findFirst('NICKNAME')?.value,
    findFirst('ORG')?.components.find(Boolean),
  ].find(Boolean);
}

function buildNote(properties: VcardProperty[], otherAddresses: VcardProperty[]): string {
  const extraProperties = [
    ...otherAddresses.map(property => ({
      ...property,
      value: formatAddressLines(mapAddress(property.components)).join(', ').replaceAll(',,', ','),
    })),
    ...properties.filter(({ name }) => !FIELD_PROPERTY_NAMES.includes(name)),
  ];
  const extraLines = uniq(extraProperties.map(formatNoteLine)).filter(Boolean);
  const notes = uniq(filterByName(properties, 'NOTE').map(({ value }) => value));
  return [...notes, extraLines.join('\n')].filter(Boolean).join('\n\n');
}

/** Whatever has no field goes into the note. A card without a name is named by its email or phone. */
export function mapContactFields(cardProperties: VcardProperty[]): ContactFields {
  const properties = cardProperties.filter(({ components }) => components.some(Boolean));
  const phones = filterByName(properties, 'TEL').map(mapLabeledValue);
  const emails = filterByName(properties, 'EMAIL').map(mapLabeledValue);
  const name = findName(properties) ?? [...emails, ...phones].at(0)?.value;
  if (!name) throw new CardError('empty');

  const addresses = listAddressProperties(properties);
  const note = buildNote(properties, addresses.slice(1));
  if (note.length > MAX_FIELD_LENGTH) throw new CardError('tooLong');
  return { name, phones, emails, ...mapAddress(addresses.at(0)?.components ?? []), note };
}
