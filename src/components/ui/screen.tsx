import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, type Ref, useContext } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColorToken } from "@/hooks/useColorToken";

export const GUTTER = 16;
const MAX_WIDTH = 560;

/** Returns the width between the gutters of a Screen. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * GUTTER;
}

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content: the screen's main action. */
  footer?: ReactNode;
  /** False when the content is a virtualized list, which then sets its own padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Its shadow, in the background color, fades out the content that scrolls under it. */
function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const boxShadow = `0 -6px 8px ${useColorToken("background")}`;
  return (
    <View className="gap-2 bg-background px-4 pt-1 pb-3" style={{ boxShadow }}>
      {children}
    </View>
  );
}

/** Keeps its content inside the safe area, with a gutter of 16 and a gap of 12. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }}
    >
      <View className="w-full flex-1" style={{ maxWidth: MAX_WIDTH }}>
        {header}
        {isScrollable ? (
          <ScrollView
            contentContainerClassName="grow gap-3 px-4 pt-1 pb-4"
            keyboardShouldPersistTaps="handled"
            ref={scrollRef}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </View>
  );
}
