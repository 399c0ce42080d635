import { spawnSync } from "node:child_process";

const OWNER_ENVIRONMENT = {
  MASTHEAD_IOS_BUNDLE_ID: "org.example.masthead-ios",
  MASTHEAD_ANDROID_PACKAGE: "org.example.masthead_android",
  MASTHEAD_FEEDBACK_ADDRESS: " feedback@example.org ",
  MASTHEAD_TIP_PRODUCT_IDS: "tip.a, tip.b,tip.c",
};
const UNSET_ENVIRONMENT = Object.fromEntries(
  Object.keys(OWNER_ENVIRONMENT).map((name) => [name, ""])
);

/** Runs the config plugins, as prebuild does, without writing a native project. */
function runIntrospection(environment) {
  return spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      env: {
        ...process.env,
        ...UNSET_ENVIRONMENT,
        APP_VARIANT: "",
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        ...environment,
      },
    }
  );
}

function readNativeConfig(environment) {
  const config = JSON.parse(runIntrospection(environment).stdout);
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function getPermissions(manifest) {
  return manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"])
    .sort();
}

describe("the production variant", () => {
  let native: ReturnType<typeof readNativeConfig>;

  beforeAll(() => {
    native = readNativeConfig({ ...OWNER_ENVIRONMENT, APP_VARIANT: "production" });
  });

  it("declares the mailto scheme on iOS", () => {
    expect(native.infoPlist.LSApplicationQueriesSchemes).toEqual(["mailto"]);
  });

  it("declares the mailto query on Android", () => {
    expect(native.manifest.queries.flatMap(({ intent }) => intent)).toContainEqual({
      action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
      data: [{ $: { "android:scheme": "mailto" } }],
    });
  });

  it("requests only vibration and billing on Android", () => {
    expect(getPermissions(native.manifest)).toEqual([
      "android.permission.VIBRATE",
      "com.android.vending.BILLING",
    ]);
  });

  it("requests no permission on iOS", () => {
    expect(Object.keys(native.infoPlist).filter((key) => /UsageDescription$/.test(key))).toEqual(
      []
    );
  });

  it("declares no tracking and no collected data in the privacy manifest", () => {
    expect(native.config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it("is locked to portrait", () => {
    const [activity] = native.manifest.application[0].activity;

    expect(activity.$["android:screenOrientation"]).toBe("portrait");
    expect(native.infoPlist.UISupportedInterfaceOrientations.join()).not.toContain("Landscape");
  });

  it("disables over-the-air updates", () => {
    expect(native.manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
    });
  });

  it("embeds the owner's values without surrounding spaces", () => {
    expect(native.config).toMatchObject({
      ios: { bundleIdentifier: "org.example.masthead-ios" },
      android: { package: "org.example.masthead_android" },
      extra: {
        feedbackAddress: "feedback@example.org",
        tipProductIds: ["tip.a", "tip.b", "tip.c"],
      },
    });
  });
});

describe("the development variant", () => {
  let native: ReturnType<typeof readNativeConfig>;

  beforeAll(() => {
    native = readNativeConfig({ APP_VARIANT: "development" });
  });

  it("has its own name and identifiers", () => {
    expect(native.config).toMatchObject({
      name: "Masthead (Dev)",
      ios: { bundleIdentifier: "com.example.masthead.dev" },
      android: { package: "com.example.masthead.dev" },
    });
  });

  it("keeps the network permission that Metro needs", () => {
    expect(getPermissions(native.manifest)).toContain("android.permission.INTERNET");
  });
});

describe("an invalid environment", () => {
  it("fails a production build and lists every unset variable", () => {
    const { status, stderr } = runIntrospection({ APP_VARIANT: "production" });

    expect(status).not.toBe(0);
    expect(stderr.match(/MASTHEAD_\w+(?= is not set)/g).slice(0, 4)).toEqual(
      Object.keys(OWNER_ENVIRONMENT)
    );
  });

  it("rejects two product ids in any variant", () => {
    const { stderr } = runIntrospection({ MASTHEAD_TIP_PRODUCT_IDS: "tip.a,tip.b" });

    expect(stderr).toContain('MASTHEAD_TIP_PRODUCT_IDS is "tip.a,tip.b"; expected three');
  });
});
