import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HeroArtwork } from "@/components/artwork/HeroArtwork";
import { CertificationPicker } from "@/components/certification/CertificationPicker";
import { RecoveryNotice } from "@/components/startup/RecoveryNotice";
import { Text } from "@/components/ui/text";
import { useSelectCertification } from "@/lib/store/settings";

const HERO_HEIGHT_FRACTION = 0.32;

export function OnboardingScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const selectCertification = useSelectCertification();
  return (
    <View className="flex-1 bg-background">
      <View className="bg-night" style={{ height: insets.top }} />
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View className="rounded-b-[24px] bg-night">
          <View style={{ height: Math.round(height * HERO_HEIGHT_FRACTION) }}>
            <HeroArtwork variant="onboarding" />
          </View>
          <View className="gap-1 px-4 pb-5">
            <Text role="heading" tone="night-foreground" variant="title">
              Masthead
            </Text>
            <Text tone="night-muted">
              Know every light and shape at sea. Pick your course and the cards will use its words.
            </Text>
          </View>
        </View>
        <View className="gap-3 p-4">
          <RecoveryNotice />
          <CertificationPicker onSelect={selectCertification} />
          <Text className="text-center" tone="muted-foreground" variant="caption">
            Free, offline and with no account.
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
