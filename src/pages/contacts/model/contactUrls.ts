// In "+44 (0)20…", the trunk prefix must not be dialled.
const TRUNK_PREFIX = /(?<=^\+\d{1,3}\s?)\(0\)/;
const EXTENSION_MARKER = /(?<=[\d\s,;])(?:extension|ext[.=]?|x)\s*(?=\d)/i;
// A remark such as "(home)" or "evenings". Capitals stay, as in 1-800-FLOWERS.
const REMARK = /\([^)\d]*\)|\b[A-Z]?[a-z]+/g;

/** Returns what a dialler needs from `phone`. A comma is the pause before an extension. */
function buildDialString(phone: string): string {
  return phone
    .normalize('NFKC')
    .replace(TRUNK_PREFIX, '')
    .replace(EXTENSION_MARKER, ',')
    .replace(REMARK, '')
    .replace(/[^\p{Nd}A-Z+*#,]/gu, '');
}

function encodeDialString(dialString: string): string {
  return encodeURI(dialString).replaceAll('#', '%23');
}

export function buildCallUrl(phone: string): string {
  return `tel:${encodeDialString(buildDialString(phone))}`;
}

export function buildMessageUrl(phone: string): string {
  const [numberWithoutExtension] = buildDialString(phone).split(',');
  return `sms:${encodeDialString(numberWithoutExtension)}`;
}

/** Percent-encodes `email`, so that an imported address cannot add recipients or a body. */
export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
