import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColorToken } from "@/hooks/useColorToken";
import { useDelayedValue } from "@/hooks/useDelayedValue";

const ANIMATION_CONFIG = { duration: 240 };
const TALL_SNAP_POINTS = ["84%"];
const CORNER_RADIUS = 24;
const BOTTOM_PADDING = 12;

interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe down, a press on the backdrop and Android back. */
  onClose: () => void;
  /**
   * "content" fits the children, pads them and scrolls them on overflow. "tall" has a fixed
   * height, which the children fill with their own padding and BottomSheetScrollView.
   */
  size?: "content" | "tall";
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityHint="Closes this panel"
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      style={[props.style, { backgroundColor: useColorToken("night") }]}
    />
  );
}

function SheetPanel({ isOpen, onClose, size, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const backgroundColor = useColorToken("surface");
  const borderColor = useColorToken("border");
  const handleColor = useColorToken("muted-foreground");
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

  return (
    <BottomSheet
      accessibilityRole="none"
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundStyle={{
        backgroundColor,
        borderColor,
        borderTopWidth: 1,
        borderTopLeftRadius: CORNER_RADIUS,
        borderTopRightRadius: CORNER_RADIUS,
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
      }}
      // Content panning resets the scroll offset while the sheet opens.
      enableContentPanningGesture={!isTall}
      enableDynamicSizing={!isTall}
      enablePanDownToClose
      handleIndicatorStyle={{ backgroundColor: handleColor, opacity: 0.4, width: 36 }}
      onClose={onClose}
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
