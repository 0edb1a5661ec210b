export { analyzePhoto } from './analyzePhoto';
export { renderPages } from './renderPages';
export { resizeImage } from './resizeImage';
