export { PagedReader } from './ui/PagedReader';
export { TextReader } from './ui/TextReader';
