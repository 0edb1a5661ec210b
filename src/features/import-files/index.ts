export { computeFileFingerprint } from './model/computeFileFingerprint';
export { DuplicateFileError } from './model/importFiles';
export { useFileImport } from './ui/useFileImport';
export { useSavedToast } from './ui/useSavedToast';
