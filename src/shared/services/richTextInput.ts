import type { Ref } from 'react';
import type { PickedFile } from './filePicker';

export const TEXT_FORMATS = [
  'bold',
  'italic',
  'underline',
  'heading',
  'bullets',
  'checklist',
] as const;

export type TextFormat = (typeof TEXT_FORMATS)[number];

export interface RichTextInputHandle {
  focus(): void;
  /** Applies or removes `format` at the selection, and focuses the input. */
  toggleFormat(format: TextFormat): void;
}

/** An uncontrolled editor that grows with its text. It shows no images and loads no URL. */
export interface RichTextInputProps {
  ref?: Ref<RichTextInputHandle>;
  label: string;
  placeholder: string;
  /** Read once, on mount. Empty, or wrapped in `<html>`. */
  initialHtml: string;
  autoFocus: boolean;
  onChangeHtml: (html: string) => void;
  /** Reports the formats at the selection. */
  onChangeFormats: (formats: TextFormat[]) => void;
  /** Pasted images are not inserted into the text. */
  onPasteImages: (images: PickedFile[]) => void;
}
