import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { TitleBlock } from "./title-block";

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a tab: the first child of its scrolling content. */
export function TabHeader({
  title,
  subtitle,
  trailing,
}: HeaderProps & { subtitle?: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pt-3 pb-1">
      <TitleBlock subtitle={subtitle}>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </TitleBlock>
      {trailing}
    </View>
  );
}

/** The back button and title of a pushed screen: the `header` of its Screen. */
export function BackHeader({ title, trailing }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 py-1 pr-4 pl-1">
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      <Text className="flex-1" maxFontSizeMultiplier={1.4} role="heading" variant="heading">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
