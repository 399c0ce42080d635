import { useAtomValue } from "jotai";
import Globe from "lucide-react-native/icons/globe";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Type from "lucide-react-native/icons/type";
import type { ReactElement } from "react";
import { Image, View } from "react-native";
import { BackHeader } from "@/components/ui/header";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ListSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { servicesAtom } from "@/lib/store/services";

const STATEMENTS = [
  {
    icon: TriangleAlert,
    tone: "warning",
    title: "A study aid, not for navigation",
    text: "At sea, rely on the official text of the Rules and a proper lookout.",
  },
  {
    icon: Globe,
    tone: "primary",
    title: "International rules only",
    text: "Inland and local rules, such as the US Inland Rules, differ and are not covered.",
  },
  {
    icon: ShieldCheck,
    tone: "primary",
    title: "No data collected",
    text: "There are no accounts, ads or analytics. Your progress is stored on this phone.",
  },
  {
    icon: Scale,
    tone: "primary",
    title: "Independent",
    text: "Not affiliated with or endorsed by the RYA, IYT Worldwide, US Sailing or American Sailing.",
  },
  {
    icon: Type,
    tone: "primary",
    title: "Set in Inter",
    text: "© 2020 The Inter Project Authors. Used under the SIL Open Font License 1.1.",
  },
] as const;

export function AboutScreen(): ReactElement {
  const { version } = useAtomValue(servicesAtom).config;
  return (
    <Screen header={<BackHeader title="About" />}>
      <View className="items-center pt-2 pb-3">
        <View className="mb-3 overflow-hidden rounded-artwork border border-border">
          <Image
            aria-hidden
            source={require("../../assets/icon.png")}
            style={{ width: 84, height: 84 }}
          />
        </View>
        <Text variant="title">Masthead</Text>
        <Text tone="muted-foreground">{`Version ${version}`}</Text>
      </View>
      <ListSurface>
        {STATEMENTS.map(({ icon, tone, title, text }) => (
          <ListRow
            accessible
            key={title}
            leading={<IconTile content={icon} tone={tone} />}
            subtitle={text}
            title={title}
          />
        ))}
      </ListSurface>
    </Screen>
  );
}
