import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { CertificationPicker } from "@/components/certification/CertificationPicker";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { playSelectionHaptic } from "@/lib/haptics";
import { useSelectCertification } from "@/lib/store/settings";

export function CertificationScreen(): ReactElement {
  const navigation = useNavigation();
  const selectCertification = useSelectCertification();
  return (
    <Screen header={<BackHeader title="Certification" />}>
      <Text className="px-1" tone="muted-foreground">
        The cards use your course’s words. Changing course keeps all your progress.
      </Text>
      <CertificationPicker
        onSelect={(association, level) => {
          playSelectionHaptic();
          selectCertification(association, level);
          // A second tap during the transition would otherwise go back twice.
          if (navigation.isFocused()) {
            navigation.goBack();
          }
        }}
      />
    </Screen>
  );
}
