import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { Icon } from "./icon";
import { Text, type TextTone } from "./text";
import { TitleBlock } from "./title-block";

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 px-4 py-3";

interface ListRowProps extends Omit<PressableProps, "children" | "className"> {
  title: string;
  subtitle?: string;
  tone?: TextTone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
}

/** A row of a list: a button when it has `onPress`, and a plain view otherwise. */
export function ListRow({
  title,
  subtitle,
  tone,
  leading,
  trailing,
  hasChevron,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <TitleBlock subtitle={subtitle}>
        <Text tone={tone} variant="strong">
          {title}
        </Text>
      </TitleBlock>
      {trailing}
      {(hasChevron ?? props.onPress) && (
        <Icon icon={ChevronRight} size={18} tone="muted-foreground" />
      )}
    </>
  );
  if (!props.onPress) {
    return (
      <View accessible={props.accessible} className={ROW_CLASS_NAME} testID={props.testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable className={`${ROW_CLASS_NAME} active:bg-muted`} role="button" {...props}>
      {content}
    </Pressable>
  );
}
