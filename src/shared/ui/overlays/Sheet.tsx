import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonLocales, useTranslate } from '../../i18n';
import { createStyleHook, radii, sizes, spacing, springs } from '../../theme';
import { ClampedText } from '../ClampedText';
import { InputComponentContext } from '../fields/TextField';
import { PixelText } from '../PixelText';
import { Overlay } from './Overlay';

const TITLE_FONT_SIZE = 14;
const BACKDROP_OPACITY = 0.6;

export interface SheetProps {
  title: string;
  /** True if `title` is the user's own text, which is never set in the pixel face. */
  isUserTitle?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const t = useTranslate(commonLocales);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY}
      accessibilityLabel={t('close')}
      accessibilityHint=""
    />
  );
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

function SheetTitle({ title, isUserTitle }: Pick<SheetProps, 'title' | 'isUserTitle'>): ReactNode {
  return isUserTitle ? (
    <ClampedText variant="subheading" role="heading" numberOfLines={2}>
      {title}
    </ClampedText>
  ) : (
    <PixelText size={TITLE_FONT_SIZE} role="heading">
      {title}
    </PixelText>
  );
}

function SheetFrame({ onClose, children }: Pick<SheetProps, 'onClose' | 'children'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top + spacing.sm}
        keyboardBlurBehavior="restore"
        animationConfigs={springs.move}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        {children}
      </BottomSheet>
    </Overlay>
  );
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={…} />}`.
 * Keep a text field's state in a component among `children`: props cross the portal one render
 * late, which would move the cursor of a controlled input.
 */
export function Sheet({ onClose, children, ...titleProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <SheetFrame onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" style={[styles.content, { gap: spacing.lg, paddingBottom }]}>
          <SheetTitle {...titleProps} />
          <InputComponentContext value={BottomSheetTextInput}>{children}</InputComponentContext>
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

interface ListSheetProps<Item> extends Pick<SheetProps, 'title' | 'onClose'> {
  /** 'radiogroup' for `RadioRow`s, and 'group' for other controls. */
  role?: 'radiogroup' | 'group';
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  footer?: ReactElement;
}

/** A `Sheet` of any number of rows. It renders only those near the visible range. */
export function ListSheet<Item>({
  title,
  onClose,
  role = 'radiogroup',
  items,
  renderItem,
  footer,
}: ListSheetProps<Item>): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <SheetFrame onClose={onClose}>
      <BottomSheetFlatList
        role={role}
        aria-label={title}
        data={items}
        renderItem={({ item, index }: { item: Item; index: number }) => renderItem(item, index)}
        ListHeaderComponent={<SheetTitle title={title} />}
        ListHeaderComponentStyle={{ marginBottom: spacing.lg }}
        ListFooterComponent={footer}
        ListFooterComponentStyle={{ marginTop: spacing.lg }}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </SheetFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  background: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    // The side borders fall outside the screen, which leaves the top edge and its corners.
    left: -sizes.border,
    right: -sizes.border,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.text,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    backgroundColor: colors.decoration,
  },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
