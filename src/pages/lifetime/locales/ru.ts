import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Lifetime',
  offerHeading: 'Одна покупка.\nВсё навсегда.',
  ownedHeading: 'Все инструменты ваши.\nСпасибо.',
  ownedSince: 'Ваш с {{date}}',
  noSubscription: 'Без подписки и рекламы',
  worksOffline: 'Работает в авиарежиме',
  otherPhones: 'Доступен на других ваших телефонах',
  buy: 'Купить',
  buyForPrice: 'Купить · {{price}}',
  waitingForStore: 'Ждём ответа магазина…',
  restore: 'Восстановить',
  redeemCode: 'Ввести код',
  redeem: 'Активировать',
  code: 'Код',
  unlocked: 'Lifetime теперь ваш',
  cancelled: 'Отменено. Деньги не списаны.',
  pending: 'Платёж ждёт подтверждения. Инструменты откроются, как только он пройдёт.',
  notFound: 'В этом аккаунте магазина нет покупки Lifetime. Проверьте, в какой аккаунт вы вошли.',
  invalid: 'Код не активирован. Проверьте его и повторите попытку.',
  storeUnavailable: 'Магазин недоступен, попробуйте позже',
} satisfies RussianTranslation<typeof en>;
