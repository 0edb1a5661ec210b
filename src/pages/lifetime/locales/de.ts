import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Lifetime',
  offerHeading: 'Einmal zahlen.\nAlle Tools behalten.',
  ownedHeading: 'Alles gehört dir.\nDanke.',
  ownedSince: 'Gehört dir seit {{date}}',
  noSubscription: 'Kein Abo, keine Werbung',
  worksOffline: 'Funktioniert im Flugmodus',
  otherPhones: 'Auch auf deinen anderen Handys',
  buy: 'Kaufen',
  buyForPrice: 'Kaufen · {{price}}',
  waitingForStore: 'Warte auf den Store…',
  restore: 'Wiederherstellen',
  redeemCode: 'Code einlösen',
  redeem: 'Einlösen',
  code: 'Code',
  unlocked: 'Lifetime gehört dir',
  cancelled: 'Abgebrochen. Dir wurde nichts berechnet.',
  pending: 'Deine Zahlung wartet auf Freigabe. Danach kannst du alle Tools sofort nutzen.',
  notFound:
    'Mit diesem Store-Konto wurde Lifetime nicht gekauft. Prüfe, welches Konto angemeldet ist.',
  invalid: 'Es wurde kein Code eingelöst. Prüfe ihn und versuche es erneut.',
  storeUnavailable: 'Store nicht erreichbar, versuche es später',
} satisfies Translation<typeof en>;
