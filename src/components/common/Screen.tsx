import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

export type ScreenScrollView = KeyboardAwareScrollViewRef;

interface ScreenLayoutProps {
  children: ReactNode;
  /** A NavigationBar. It stays in view. */
  header?: ReactNode;
  /** The main actions. They stay in view, above the keyboard too. */
  footer?: ReactNode;
  /** A tab's screen ends at the tab bar, which already clears the bottom inset. */
  isTab?: boolean;
  /** False for a screen whose content is a virtualized list. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollView>;
}

export function Screen({
  children,
  header,
  footer,
  isTab = false,
  isScrollable = true,
  scrollRef,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const measureFooter = (event: LayoutChangeEvent): void =>
    setFooterHeight(event.nativeEvent.layout.height);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SPACING.xl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View
            style={[styles.content, { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) }]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={measureFooter}
            style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
