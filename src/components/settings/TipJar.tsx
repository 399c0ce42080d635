import { useFocusEffect } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import Coffee from "lucide-react-native/icons/coffee";
import Sailboat from "lucide-react-native/icons/sailboat";
import Sandwich from "lucide-react-native/icons/sandwich";
import { type ReactElement, useCallback } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useIsCompact } from "@/hooks/useIsCompact";
import { tipsAtom } from "@/lib/store/records";
import { servicesAtom } from "@/lib/store/services";
import {
  loadTipProductsAtom,
  purchaseTipAtom,
  purchasingProductIdAtom,
  tipProductsAtom,
} from "@/lib/store/tips";
import { formatCount } from "@/lib/terms/format-count";
import { TipButton } from "./TipButton";

/** In the order of `config.tipProductIds`. */
const TIERS = [
  { name: "Small", icon: Coffee },
  { name: "Medium", icon: Sandwich },
  { name: "Large", icon: Sailboat },
];
/** Below this window width, divided by the font scale, the tiers stack. */
const SINGLE_ROW_MIN_WIDTH = 300;

export function TipJar(): ReactElement {
  const { tipProductIds } = useAtomValue(servicesAtom).config;
  const products = useAtomValue(tipProductsAtom);
  const purchasingProductId = useAtomValue(purchasingProductIdAtom);
  const tipCount = useAtomValue(tipsAtom).length;
  const loadProducts = useSetAtom(loadTipProductsAtom);
  const purchaseTip = useSetAtom(purchaseTipAtom);
  const isRow = !useIsCompact(SINGLE_ROW_MIN_WIDTH);

  useFocusEffect(
    useCallback(() => {
      loadProducts();
    }, [loadProducts])
  );

  return (
    <Surface className="gap-3 p-4">
      <Text tone="muted-foreground" variant="caption">
        Every card is free. A tip unlocks nothing; it just says thanks.
      </Text>
      <View className={isRow ? "flex-row gap-2" : "gap-2"}>
        {TIERS.map((tier, tierIndex) => {
          const product = products?.find(({ id }) => id === tipProductIds[tierIndex]);
          return (
            <TipButton
              {...tier}
              className={isRow ? "flex-1" : undefined}
              isBusy={products === null || product?.id === purchasingProductId}
              isDisabled={!product || purchasingProductId !== null}
              key={tier.name}
              onPress={() => product && purchaseTip(product.id)}
              price={product?.price}
            />
          );
        })}
      </View>
      {products?.length === 0 && tipProductIds.length > 0 && (
        <Button className="-my-2" label="Try again" onPress={() => loadProducts()} variant="link" />
      )}
      {tipCount > 0 && (
        <Text className="text-center" tone="success" variant="label">
          {`You’ve left ${formatCount(tipCount, "tip")}. Thank you.`}
        </Text>
      )}
    </Surface>
  );
}
