import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, Platform, type Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/layout';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useRuntime } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** False keeps a stray tap on the backdrop or a drag from discarding input. */
  isDismissible?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal, so they do
 * not see a context that the screen provides.
 */
export function Sheet({
  title,
  onClose,
  isDismissible = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { overlayStore } = useRuntime();
  const titleRef = useRef<Text>(null);

  useAndroidBack(onClose);

  useEffect(() => {
    const addOpenSheets = (count: number): void =>
      overlayStore.setState((state) => ({ openSheetCount: state.openSheetCount + count }));
    Keyboard.dismiss();
    addOpenSheets(1);
    return () => addOpenSheets(-1);
  }, [overlayStore]);

  useEffect(() => {
    if (Platform.OS !== 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  // React Native does not tell VoiceOver that the layout changed, so its cursor would stay behind.
  function focusTitle(snapIndex: number): void {
    if (Platform.OS === 'ios' && snapIndex === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  return (
    <Portal>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.lg}
        enablePanDownToClose={isDismissible}
        overDragResistanceFactor={0}
        enableOverDrag={false}
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={isDismissible ? DismissingBackdrop : InertBackdrop}
        style={styles.sheet}
        onChange={focusTitle}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            // A view that only affects layout is otherwise removed, along with its escape gesture.
            collapsable={false}
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <View style={styles.header}>
              <AppText ref={titleRef} role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton label="Close" icon="close" color="textSecondary" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const BACKDROP_PROPS = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  opacity: 0.6,
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
} as const;

function DismissingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="close" />;
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" />;
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
}));
