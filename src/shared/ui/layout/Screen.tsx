import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, sizes, spacing, useColors } from '../../theme';
import { ToastOutlet } from '../overlays/ToastOutlet';
import { FooterHeightContext, FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useIsScreenTopmost } from './useIsScreenTopmost';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children?: ReactNode;
  /**
   * 'scroll' scrolls inside the gutter and keeps the focused field above the keyboard.
   * 'fixed' fills the screen inside the gutter, and 'fullBleed' fills it from edge to edge; both
   * shrink when the keyboard opens. 'formList' holds a `FormList`, from edge to edge.
   */
  layout?: 'scroll' | 'fixed' | 'fullBleed' | 'formList';
  /** Stays under the header: a search field or tabs. */
  subheader?: ReactNode;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Like `footer`, but from edge to edge. */
  bottomBar?: ReactNode;
  floatingAction?: ReactNode;
  /** 'top' is under the header, where a toast does not cover a keypad. */
  toastPosition?: 'top' | 'bottom';
}

/** The root of every screen. It alone handles safe areas, the keyboard and the toast's position. */
export function Screen({
  children,
  title,
  layout = 'scroll',
  subheader,
  footer,
  bottomBar,
  floatingAction,
  toastPosition = 'bottom',
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { isDark } = useColors();
  const isFocused = useIsScreenFocused();
  const isTopmost = useIsScreenTopmost();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);

  const isScrollable = layout === 'scroll' || layout === 'formList';
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const stickyProps = { enabled: isScrollable && isTopmost, offset: { opened: bottomInset } };
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrollable}
      keyboardVerticalOffset={-bottomInset}
      style={styles.root}
    >
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <View style={[styles.fullBleed, safeAreaStyle]}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {subheader && <View style={styles.subheader}>{subheader}</View>}
        <View style={styles.fullBleed}>
          <FooterHeightContext value={footerHeight}>
            {layout === 'scroll' ? (
              <FormScrollView
                contentContainerStyle={[
                  styles.scroll,
                  Boolean(floatingAction) && styles.floatingActionClearance,
                ]}
              >
                {children}
              </FormScrollView>
            ) : (
              <View style={styles[layout]}>{children}</View>
            )}
          </FooterHeightContext>
          <KeyboardStickyView
            {...stickyProps}
            pointerEvents="box-none"
            style={styles.floatingLayer}
          >
            {isTopmost && toastPosition === 'bottom' && <ToastOutlet />}
            {floatingAction && <View style={styles.floatingAction}>{floatingAction}</View>}
          </KeyboardStickyView>
        </View>
        <KeyboardStickyView
          {...stickyProps}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.bottomArea}
        >
          {footer && <View style={styles.footer}>{footer}</View>}
          {bottomBar}
        </KeyboardStickyView>
        {isTopmost && toastPosition === 'top' && (
          <View style={[styles.topToastLayer, { top: insets.top + sizes.header }]}>
            <ToastOutlet />
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
  subheader: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  scroll: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  fixed: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  fullBleed: { flex: 1 },
  formList: { flex: 1 },
  floatingActionClearance: { paddingBottom: sizes.floatingButton + spacing.xxl },
  floatingLayer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.md,
    gap: spacing.lg,
  },
  floatingAction: { alignSelf: 'flex-end' },
  topToastLayer: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  bottomArea: { backgroundColor: colors.background },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
