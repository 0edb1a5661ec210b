export { InputLine } from './ui/InputLine';
export { useDraftSetting } from './ui/useDraftSetting';
export { useNumberClipboard } from './ui/useNumberClipboard';
export { useNumberKeys } from './ui/useNumberKeys';
export { useSeparators } from './ui/useSeparators';
