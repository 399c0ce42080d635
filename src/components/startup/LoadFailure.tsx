import { useSetAtom } from "jotai";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import HardDrive from "lucide-react-native/icons/hard-drive";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { loadRecordsAtom } from "@/lib/store/records";
import { showToast } from "@/lib/toast";
import { FaultScreen } from "./FaultScreen";

interface LoadFailureProps {
  reason: "storage-error" | "newer-version";
}

export function LoadFailure({ reason }: LoadFailureProps): ReactElement {
  const loadRecords = useSetAtom(loadRecordsAtom);

  async function retryLoad(): Promise<void> {
    if ((await loadRecords()) === "storage-error") {
      showToast({ tone: "error", title: "Still can’t open your progress" });
    }
  }

  if (reason === "newer-version") {
    return (
      <FaultScreen
        icon={CircleArrowUp}
        message="Your progress was saved by a newer version of Masthead. It is safe, and will open once you have updated the app."
        title="Masthead needs an update"
      />
    );
  }
  return (
    <FaultScreen
      action={<Button icon={RotateCw} label="Try again" onPress={retryLoad} />}
      icon={HardDrive}
      message="Your phone’s storage didn’t respond. Nothing has been deleted. If this keeps happening, free up some space or restart your phone."
      title="Couldn’t open your progress"
      tone="warning"
    />
  );
}
