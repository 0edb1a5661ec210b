export { analyzeFrame } from './analyzeFrame';
export {
  DETECTION_DIMENSION,
  detectPhotoCorners,
  REFINEMENT_DIMENSION,
} from './detectPhotoCorners';
