import { cx } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useColorToken } from "@/hooks/useColorToken";

const UNAVAILABLE_TEXT = "Store unavailable";

interface TipButtonProps {
  name: string;
  icon: LucideIcon;
  /** Undefined while loading, and when the store did not return the product. */
  price: string | undefined;
  /** True while the price loads, and while this tier is being purchased. */
  isBusy: boolean;
  isDisabled: boolean;
  className?: string;
  onPress: () => void;
}

export function TipButton(props: TipButtonProps): ReactElement {
  const { name, icon, price, isBusy, isDisabled, className, onPress } = props;
  const spinnerColor = useColorToken("primary");
  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={`${name} tip, ${price ?? (isBusy ? "loading" : UNAVAILABLE_TEXT)}`}
      className={cx(
        "items-center gap-1 rounded-control border border-border px-1 py-3",
        isDisabled && price !== undefined && !isBusy && "opacity-50",
        className
      )}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Icon icon={icon} size={22} tone={price === undefined ? "muted-foreground" : "primary"} />
      <Text tone="muted-foreground" variant="caption">
        {name}
      </Text>
      <View className="min-h-[21px] justify-center">
        {isBusy ? (
          <ActivityIndicator color={spinnerColor} size="small" />
        ) : (
          <Text
            className="text-center"
            tone={price === undefined ? "muted-foreground" : "foreground"}
            variant={price === undefined ? "caption" : "strong"}
          >
            {price ?? UNAVAILABLE_TEXT}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
