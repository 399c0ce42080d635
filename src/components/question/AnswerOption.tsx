import { cva } from "class-variance-authority";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";

export type OptionStatus = "idle" | "selected" | "right" | "wrong";

const optionVariants = cva(
  "min-h-14 flex-row items-center gap-3 rounded-control border px-4 py-1.5",
  {
    variants: {
      status: {
        idle: "border-border bg-surface",
        selected: "border-primary bg-primary-soft",
        right: "border-success bg-success-soft",
        wrong: "border-destructive bg-destructive-soft",
      },
    },
  }
);

const LABEL_PREFIXES: Readonly<Record<OptionStatus, string>> = {
  idle: "",
  selected: "",
  right: "Right answer: ",
  wrong: "Your answer, wrong: ",
};

interface AnswerOptionProps extends Omit<TouchableProps, "children"> {
  label: string;
  status: OptionStatus;
}

export function AnswerOption({ label, status, ...props }: AnswerOptionProps): ReactElement {
  return (
    <Touchable
      aria-label={LABEL_PREFIXES[status] + label}
      aria-selected={status === "selected"}
      className={optionVariants({ status })}
      testID="answer-option"
      {...props}
    >
      {status === "right" && <Icon icon={CircleCheck} size={22} tone="success" />}
      {status === "wrong" && <Icon icon={CircleX} size={22} tone="destructive" />}
      <Text className="flex-1" variant="medium">
        {label}
      </Text>
      {status === "selected" && <Icon icon={CircleDot} size={22} tone="primary" />}
    </Touchable>
  );
}
