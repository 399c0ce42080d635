import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColorToken } from "@/hooks/useColorToken";
import { useDelayedValue } from "@/hooks/useDelayedValue";
import { useTapGuard } from "@/hooks/useTapGuard";

const ANIMATION_CONFIG = { duration: 240 };
const TALL_SNAP_POINTS = ["84%"];
const BOTTOM_PADDING = 12;

interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe down, a press on the backdrop and Android back. */
  onClose: () => void;
  /** Called once the sheet and its Modal have left the screen. */
  onDismissed?: () => void;
  /**
   * "content" fits the children, pads them and scrolls them on overflow. "tall" has a fixed
   * height, which the children fill with their own padding and BottomSheetScrollView.
   */
  size?: "content" | "tall";
  children: ReactNode;
}

// The backdrop, background and handle are hidden from screen readers: every sheet has a close button.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      // Snap index 0 is the open position, so the second tap of a double tap leaves the sheet open.
      pressBehavior={useTapGuard() ? 0 : "close"}
      style={[props.style, { backgroundColor: useColorToken("night") }]}
    />
  );
}

function Background(): ReactElement {
  return (
    <View className="pointer-events-none absolute -inset-x-px top-0 -bottom-px rounded-t-[24px] border border-border bg-surface" />
  );
}

function Handle(): ReactElement {
  return (
    <View aria-hidden className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-muted-foreground/40" />
    </View>
  );
}

function SheetPanel({ isOpen, onClose, onDismissed, size, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const isTall = size === "tall";
  const paddingBottom = insets.bottom + BOTTOM_PADDING;

  // The last open content stays on screen during the closing animation.
  const [openChildren, setOpenChildren] = useState(children);
  if (isOpen && children !== openChildren) {
    setOpenChildren(children);
  }

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  const reportDismissal = useEffectEvent(() => onDismissed?.());
  useEffect(() => () => reportDismissal(), []);

  return (
    <BottomSheet
      accessibilityRole="none"
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      // Content panning resets the scroll offset while the sheet opens.
      enableContentPanningGesture={!isTall}
      enableDynamicSizing={!isTall}
      enablePanDownToClose
      handleComponent={Handle}
      // The library also reports the end of a close that `isOpen` started.
      onClose={isOpen ? onClose : undefined}
      ref={sheetRef}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top}
    >
      {isTall ? (
        <View className="flex-1" onAccessibilityEscape={onClose} style={{ paddingBottom }}>
          {openChildren}
        </View>
      ) : (
        <BottomSheetScrollView>
          <View
            className="gap-3 px-4 pt-1"
            onAccessibilityEscape={onClose}
            style={{ paddingBottom }}
          >
            {openChildren}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheet>
  );
}

/** A bottom sheet in a Modal, which handles Android back and confines the screen reader. */
export function Sheet(props: SheetProps): ReactElement | null {
  const wasOpen = useDelayedValue(props.isOpen, ANIMATION_CONFIG.duration);
  if (!(props.isOpen || wasOpen)) {
    return null;
  }
  return (
    <Modal navigationBarTranslucent onRequestClose={props.onClose} statusBarTranslucent transparent>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <SheetPanel {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}
