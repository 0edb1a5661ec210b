export { deleteCardSecretKey, readCardSecretKey, writeCardSecretKey } from './model/cardSecretKey';
