import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/App";
import { DEVICE_SERVICES } from "./src/services/device-services";
import { createStoreBilling } from "./src/services/store-billing";

const services = { ...DEVICE_SERVICES, billing: createStoreBilling() };

registerRootComponent(() => createElement(App, { services }));
