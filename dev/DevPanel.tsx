import { format } from "date-fns/format";
import { type ReactElement, type ReactNode, useState } from "react";
import { Modal, Pressable, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import type { DevServices } from "./createDevServices";
import { BILLING_OUTCOMES } from "./fakeBilling";
import { SCENARIO_NAMES, type ScenarioName } from "./scenarios";

const DAY_STEPS = [-1, 1, 7, 30];

interface DevPanelProps {
  services: DevServices;
  /** Undefined while the app uses the device's storage. */
  scenario: ScenarioName | undefined;
  onSelectScenario(scenario: ScenarioName | undefined): void;
  onRelaunch(): void;
}

function ButtonGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </Section>
  );
}

/** Opens from a thin handle in the left gutter. */
export function DevPanel(props: DevPanelProps): ReactElement {
  const { billing, clock } = props.services;
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  const renderButton = (label: string, runAction: () => void, isSelected = false): ReactElement => (
    <Button
      key={label}
      label={label}
      onPress={() => {
        runAction();
        closePanel();
      }}
      variant={isSelected ? "primary" : "secondary"}
    />
  );

  if (!isOpen) {
    return (
      <Pressable
        aria-label="Developer panel"
        className="absolute top-1/2 left-0 h-14 w-4 justify-center"
        onPress={() => setIsOpen(true)}
        role="button"
      >
        <View className="h-8 w-[3px] rounded-full bg-muted-foreground opacity-30" />
      </Pressable>
    );
  }
  return (
    <Modal onRequestClose={closePanel}>
      <SafeAreaProvider>
        <Screen footer={<Button label="Close" onPress={closePanel} />}>
          <TabHeader title="Developer panel" />
          <ButtonGroup title="Data">
            {[undefined, ...SCENARIO_NAMES].map((name) =>
              renderButton(
                name ?? "device storage",
                () => props.onSelectScenario(name),
                name === props.scenario
              )
            )}
          </ButtonGroup>
          <ButtonGroup title={`Clock: ${format(clock.now(), "EEE d MMM yyyy, HH:mm")}`}>
            {DAY_STEPS.map((dayCount) =>
              renderButton(`${dayCount > 0 ? "+" : ""}${dayCount} d`, () => {
                clock.advanceDays(dayCount);
                props.onRelaunch();
              })
            )}
          </ButtonGroup>
          <ButtonGroup title="Billing">
            {BILLING_OUTCOMES.map((outcome) =>
              renderButton(
                outcome,
                () => Object.assign(billing, { outcome }),
                outcome === billing.outcome
              )
            )}
            {renderButton("approve pending tips", billing.approvePendingTransactions)}
          </ButtonGroup>
          <ButtonGroup title="App">{renderButton("relaunch", props.onRelaunch)}</ButtonGroup>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
