import { buildFileName, encodeUtf8 } from '../../../shared/lib';
import type { FileSystem } from '../../../shared/services';
import { createTemporaryDirectory } from '../../../shared/storage';
import type { ContactFields } from './contact';
import { formatVcard } from './vcard/formatVcard';

/** Writes `contacts` to a temporary file for other apps, and returns its path. */
export async function writeVcardFile(
  fileSystem: FileSystem,
  name: string,
  contacts: ContactFields[],
): Promise<string> {
  const path = `${await createTemporaryDirectory(fileSystem)}/${buildFileName(name, '.vcf')}`;
  await fileSystem.writeFile(path, encodeUtf8(contacts.map(formatVcard).join('')));
  return path;
}
