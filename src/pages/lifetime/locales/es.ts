import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Lifetime',
  offerHeading: 'Paga una vez.\nTodo para siempre.',
  ownedHeading: 'Ya es todo tuyo.\nGracias.',
  ownedSince: 'Tuyo desde el {{date}}',
  noSubscription: 'Sin suscripción ni anuncios',
  worksOffline: 'Funciona en modo avión',
  otherPhones: 'Restáuralo en tus otros teléfonos',
  buy: 'Comprar',
  buyForPrice: 'Comprar · {{price}}',
  waitingForStore: 'Esperando a la tienda…',
  restore: 'Restaurar',
  redeemCode: 'Canjear código',
  redeem: 'Canjear',
  code: 'Código',
  unlocked: 'Lifetime ya es tuyo',
  cancelled: 'Cancelado. No se te ha cobrado nada.',
  pending:
    'Tu pago está pendiente de aprobación. Las herramientas se desbloquearán en cuanto se complete.',
  notFound:
    'Esta cuenta de la tienda no ha comprado Lifetime. Comprueba con qué cuenta iniciaste sesión.',
  invalid: 'No se canjeó ningún código. Revísalo e inténtalo de nuevo.',
  storeUnavailable: 'Tienda no disponible, prueba más tarde',
} satisfies Translation<typeof en>;
