import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import Award from "lucide-react-native/icons/award";
import Info from "lucide-react-native/icons/info";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { LightLabelsRow } from "@/components/settings/LightLabelsRow";
import { ResetRow } from "@/components/settings/ResetRow";
import { SessionSizeRow } from "@/components/settings/SessionSizeRow";
import { TipJar } from "@/components/settings/TipJar";
import { TabHeader } from "@/components/ui/header";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { ListSurface } from "@/components/ui/surface";
import { sendFeedbackAtom } from "@/lib/store/feedback";
import { useSettings } from "@/lib/store/settings";
import { getCertificationName } from "@/lib/terms/certification-name";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { association, level } = useSettings();
  const sendFeedback = useSetAtom(sendFeedbackAtom);
  return (
    <Screen>
      <TabHeader title="Settings" />
      <Section title="Study">
        <ListSurface>
          <ListRow
            leading={<IconTile content={Award} />}
            onPress={() => navigation.navigate("Certification")}
            subtitle={getCertificationName(association, level)}
            title="Certification"
          />
          <SessionSizeRow />
          <LightLabelsRow />
        </ListSurface>
      </Section>
      <Section title="Tip jar">
        <TipJar />
      </Section>
      <Section title="More">
        <ListSurface>
          <ListRow
            leading={<IconTile content={Mail} />}
            onPress={() => sendFeedback()}
            title="Send feedback"
          />
          <ListRow
            leading={<IconTile content={Info} />}
            onPress={() => navigation.navigate("About")}
            title="About"
          />
          <ResetRow />
        </ListSurface>
      </Section>
    </Screen>
  );
}
