import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Lifetime',
  offerHeading: 'Pague uma vez.\nTudo para sempre.',
  ownedHeading: 'Agora é tudo seu.\nObrigado.',
  ownedSince: 'Seu desde {{date}}',
  noSubscription: 'Sem assinatura, sem anúncios',
  worksOffline: 'Funciona no modo avião',
  otherPhones: 'Restaure nos seus outros celulares',
  buy: 'Comprar',
  buyForPrice: 'Comprar · {{price}}',
  waitingForStore: 'Aguardando a loja…',
  restore: 'Restaurar',
  redeemCode: 'Usar código',
  redeem: 'Resgatar',
  code: 'Código',
  unlocked: 'O Lifetime é seu',
  cancelled: 'Cancelado. Nada foi cobrado.',
  pending:
    'Seu pagamento aguarda aprovação. As ferramentas serão liberadas assim que ele for confirmado.',
  notFound: 'Esta conta da loja não comprou o Lifetime. Confira qual conta está conectada.',
  invalid: 'Nenhum código foi resgatado. Confira-o e tente de novo.',
  storeUnavailable: 'Loja indisponível, tente mais tarde',
} satisfies Translation<typeof en>;
