import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {
  EnrichedTextInput,
  type EnrichedInputStyle,
  type EnrichedTextInputInstance,
  type HtmlStyle,
} from 'react-native-enriched-html';
import {
  TEXT_FORMATS,
  type PickedFile,
  type RichTextInputProps,
  type TextFormat,
} from '../../shared/services';
import { sizes, spacing, typography, useColors, type ThemeColors } from '../../shared/theme';

const MIN_HEIGHT = 120;
const NO_MENTION_INDICATORS: string[] = [];

const STATE_KEY_BY_FORMAT = {
  bold: 'bold',
  italic: 'italic',
  underline: 'underline',
  heading: 'h2',
  bullets: 'unorderedList',
  checklist: 'checkboxList',
} as const;

const TOGGLE_BY_FORMAT: Record<TextFormat, (editor: EnrichedTextInputInstance) => void> = {
  bold: editor => editor.toggleBold(),
  italic: editor => editor.toggleItalic(),
  underline: editor => editor.toggleUnderline(),
  heading: editor => editor.toggleH2(),
  bullets: editor => editor.toggleUnorderedList(),
  checklist: editor => editor.toggleCheckboxList(false),
};

function buildStyles(colors: ThemeColors): { style: EnrichedInputStyle; htmlStyle: HtmlStyle } {
  const { fontFamily, fontSize, lineHeight } = typography.editor;
  const heading = { fontSize: 18, bold: true };
  const code = { color: colors.text, backgroundColor: colors.fill };
  return {
    style: {
      fontFamily,
      fontSize,
      lineHeight,
      color: colors.text,
      flexGrow: 1,
      minHeight: MIN_HEIGHT,
    },
    // Pasted text can hold elements that the toolbar does not offer.
    htmlStyle: {
      h1: heading,
      h2: heading,
      h3: heading,
      h4: heading,
      h5: heading,
      h6: heading,
      code,
      codeblock: code,
      a: { color: colors.text, textDecorationLine: 'underline' },
      blockquote: {
        borderColor: colors.decoration,
        borderWidth: sizes.border,
        gapWidth: spacing.md,
      },
      ol: { markerColor: colors.text, marginLeft: spacing.xs, gapWidth: spacing.sm },
      ul: { bulletColor: colors.text, bulletSize: 6, marginLeft: spacing.sm, gapWidth: 18 },
      ulCheckbox: { boxColor: colors.text, boxSize: 20, marginLeft: 0, gapWidth: spacing.md },
    },
  };
}

function hasText(html: string): boolean {
  return html.replace(/<[^>]*>/g, '').trim() !== '';
}

/** `createPastedFile` wraps the temporary copy that the library makes of a pasted image. */
export function createRichTextInput(
  createPastedFile: (uri: string) => PickedFile,
): ComponentType<RichTextInputProps> {
  return function RichTextInput({
    ref,
    label,
    placeholder,
    initialHtml,
    autoFocus,
    onChangeHtml,
    onChangeFormats,
    onPasteImages,
  }: RichTextInputProps): ReactElement {
    const colors = useColors();
    const styles = useMemo(() => buildStyles(colors), [colors]);
    const editorRef = useRef<EnrichedTextInputInstance>(null);
    const isFocusedRef = useRef(false);
    const isLoadedRef = useRef(false);
    // The library replaces its content whenever `defaultValue` changes.
    const [mountHtml] = useState(initialHtml);
    // Its web build destroys the editor whenever `placeholder` changes.
    const [mountPlaceholder] = useState(placeholder);

    useImperativeHandle(ref, () => ({
      focus: () => editorRef.current?.focus(),
      toggleFormat(format) {
        if (!editorRef.current) return;
        if (!isFocusedRef.current) editorRef.current.focus();
        TOGGLE_BY_FORMAT[format](editorRef.current);
      },
    }));

    function reportHtml(html: string): void {
      // An empty document can be reported before `defaultValue` is loaded. It is not an edit.
      isLoadedRef.current ||= isFocusedRef.current || hasText(html);
      if (isLoadedRef.current) onChangeHtml(html);
    }

    return (
      <EnrichedTextInput
        {...styles}
        ref={editorRef}
        accessibilityLabel={label}
        defaultValue={mountHtml}
        placeholder={mountPlaceholder}
        autoFocus={autoFocus}
        scrollEnabled={false}
        linkRegex={null}
        mentionIndicators={NO_MENTION_INDICATORS}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.text}
        selectionColor={colors.decoration}
        onFocus={() => {
          isFocusedRef.current = true;
        }}
        onBlur={() => {
          isFocusedRef.current = false;
        }}
        // A deferred `getHTML` rejects at unmount, and `onChangeText` misses a ticked checkbox.
        onChangeHtml={({ nativeEvent }) => reportHtml(nativeEvent.value)}
        onChangeState={({ nativeEvent }) =>
          onChangeFormats(
            TEXT_FORMATS.filter(format => nativeEvent[STATE_KEY_BY_FORMAT[format]].isActive),
          )
        }
        onPasteImages={({ nativeEvent }) =>
          onPasteImages(nativeEvent.images.map(image => createPastedFile(image.uri)))
        }
      />
    );
  };
}
