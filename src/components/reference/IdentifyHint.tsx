import ScanEye from "lucide-react-native/icons/scan-eye";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { ObservationEntry } from "@/hooks/useObservation";

const TEXTS = {
  night: {
    start:
      "Tap in every light you can see, from the highest to the lowest. Lights that are level can go in either order.",
    noMatchTitle: "No vessel shows these lights",
    noMatch:
      "Check the order from the top, and leave out deck lights. Two vessels close together can look like one.",
    undo: "Remove the last light",
  },
  day: {
    start:
      "Tap in every shape you can see, from the highest to the lowest. For an hourglass, tap a cone point down, then a cone point up.",
    noMatchTitle: "No vessel shows these shapes",
    noMatch: "Check the order from the top. Two cones joined at their bases are one diamond.",
    undo: "Remove the last shape",
  },
};

/** Replaces the list of matches before anything is entered, and when nothing matches. */
export function IdentifyHint({ entry }: { entry: ObservationEntry }): ReactElement {
  const texts = TEXTS[entry.observation.timeOfDay];
  if (entry.entryCount === 0) {
    return <EmptyState icon={ScanEye} message={texts.start} title="What are you looking at?" />;
  }
  return (
    <EmptyState icon={SearchX} message={texts.noMatch} title={texts.noMatchTitle} tone="warning">
      <Button label={texts.undo} onPress={entry.removeLastKey} variant="secondary" />
    </EmptyState>
  );
}
