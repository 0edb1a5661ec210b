import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Lifetime',
  offerHeading: 'Payez une fois.\nGardez tout, à vie.',
  ownedHeading: 'Tout est à vous.\nMerci.',
  ownedSince: 'À vous depuis le {{date}}',
  noSubscription: 'Sans abonnement ni publicité',
  worksOffline: 'Fonctionne en mode avion',
  otherPhones: 'Aussi sur vos autres téléphones',
  buy: 'Acheter',
  buyForPrice: 'Acheter · {{price}}',
  waitingForStore: 'Attente de la boutique…',
  restore: 'Restaurer',
  redeemCode: 'Saisir un code',
  redeem: 'Valider',
  code: 'Code',
  unlocked: 'Lifetime est à vous',
  cancelled: 'Annulé. Rien ne vous a été facturé.',
  pending: 'Votre paiement attend une approbation. Les outils seront débloqués dès sa validation.',
  notFound: 'Ce compte n’a pas acheté Lifetime. Vérifiez quel compte est connecté à la boutique.',
  invalid: 'Aucun code n’a été validé. Vérifiez-le et réessayez.',
  storeUnavailable: 'Boutique indisponible, réessayez plus tard',
} satisfies Translation<typeof en>;
