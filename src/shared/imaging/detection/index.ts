export { analyzeFrame } from './analyzeFrame';
export { detectPhotoCorners, REFINEMENT_DIMENSION } from './detectPhotoCorners';
export { DETECTION_DIMENSION } from './planes';
