import { getLinkingURL, parse } from "expo-linking";
import { type ReactElement, useState } from "react";
import { App } from "@/App";
import { createDevServices } from "./createDevServices";
import { DevPanel } from "./DevPanel";
import { parseLaunchOptions } from "./launchOptions";

const launchUrl = getLinkingURL();
const URL_OPTIONS = parseLaunchOptions(launchUrl && parse(launchUrl).queryParams);

export default function DevApp(): ReactElement {
  const [scenario, setScenario] = useState(URL_OPTIONS.scenario);
  const [services, setServices] = useState(() => createDevServices(URL_OPTIONS));
  const [launchCount, setLaunchCount] = useState(0);

  const relaunchApp = (): void => setLaunchCount(launchCount + 1);

  return (
    <>
      <App key={launchCount} services={services} />
      {!URL_OPTIONS.scenario && (
        <DevPanel
          onRelaunch={relaunchApp}
          onSelectScenario={(name) => {
            setScenario(name);
            setServices(createDevServices({ ...URL_OPTIONS, scenario: name }));
            relaunchApp();
          }}
          scenario={scenario}
          services={services}
        />
      )}
    </>
  );
}
