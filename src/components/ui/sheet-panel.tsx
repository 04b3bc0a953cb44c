import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SheetBody } from '@/components/ui/sheet-body';
import { DURATION_MS, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { useLayoutSize } from '@/hooks/use-layout-size';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: DURATION_MS.normal };

export interface SheetProps {
  isOpen: boolean;
  /** Called on the close button, the backdrop, a swipe down and Android's back button. */
  onClose: () => void;
  /** True when `onClose` asks first, so a sheet that was swiped away slides back in. */
  isCloseGuarded?: boolean;
  /** True while another sheet is above this one. Two modal siblings would hide each other. */
  isCovered?: boolean;
  /** Called once the sheet has slid in. An input focused earlier would be scrolled to while off screen. */
  onOpened?: () => void;
  title: string;
  subtitle?: string;
  /** `fit` sizes the sheet to its content and scrolls it; `full` is for content with its own list. */
  height?: 'fit' | 'full';
  /** Pinned under the content. The content can set it instead, with `SheetFooter`. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  isCloseGuarded,
  isCovered = false,
  onOpened,
  onHidden,
  title,
  subtitle,
  height = 'fit',
  footer,
  children,
}: SheetProps & { onHidden: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [availableSize, handleLayout] = useLayoutSize();
  const handleHidden = useEffectEvent(onHidden);
  // BottomSheet calls the `onClose` that it had when the animation began, so the event goes through
  // state, where `isOpen` distinguishes a swipe by the user from the end of a requested close.
  const [closeEventCount, setCloseEventCount] = useState(0);
  const handleCloseEvent = useEffectEvent(() => {
    if (!isOpen) return;
    if (isCloseGuarded) sheetRef.current?.snapToIndex(0);
    onClose();
  });

  useEffect(() => {
    if (closeEventCount > 0) handleCloseEvent();
  }, [closeEventCount]);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
      return;
    }
    sheetRef.current?.close();
    // BottomSheet reports no close event when it is closed before its first layout.
    const timer = setTimeout(() => handleHidden(), DURATION_MS.slow);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-label={title}
      aria-modal={isOpen && !isCovered}
      aria-hidden={!isOpen || isCovered}
      onAccessibilityEscape={onClose}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <View onLayout={handleLayout} style={styles.fill}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          topInset={insets.top + SPACING.md}
          snapPoints={height === 'full' ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enableDynamicSizing={height === 'fit'}
          enableContentPanningGesture={height === 'fit'}
          enablePanDownToClose
          // The event precedes the frame that draws the final position.
          onChange={(index) => index === 0 && onOpened && requestAnimationFrame(onOpened)}
          onClose={() => setCloseEventCount((count) => count + 1)}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <SheetBody
            isScrolling={height === 'fit'}
            availableHeight={availableSize?.height ?? Infinity}
            footer={footer}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="small" color="textSecondary">
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </SheetBody>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  background: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    backgroundColor: colors.borderStrong,
    borderRadius: RADIUS.pill,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
}));
