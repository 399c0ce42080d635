import { format } from "date-fns/format";
import { type ReactElement, type ReactNode, useState } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import type { DevServices } from "./createDevServices";
import { BILLING_OUTCOMES } from "./fakeBilling";
import { SCENARIO_NAMES, type ScenarioName } from "./scenarios";

const DAY_STEPS = [-1, 1, 7, 30];

// Tailwind generates classes only for the files in src/.
const styles = StyleSheet.create({
  buttonGroup: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  handleTarget: { position: "absolute", top: "50%", left: 0, width: 16, paddingVertical: 12 },
  handle: { width: 3, height: 32, borderRadius: 2, backgroundColor: "#93A2BB66" },
});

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
      <View style={styles.buttonGroup}>{children}</View>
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
        onPress={() => setIsOpen(true)}
        role="button"
        style={styles.handleTarget}
      >
        <View style={styles.handle} />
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
