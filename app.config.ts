import type { ConfigContext, ExpoConfig } from "expo/config";

const VARIANTS = ["development", "preview", "production"];
const PLACEHOLDER_IDENTIFIER = "com.example.masthead";

/** The values that only the owner can supply. docs/release.md describes them. */
const OWNER_VARIABLES = {
  MASTHEAD_IOS_BUNDLE_ID: {
    pattern: /^[a-z\d-]+(\.[a-z\d-]+)+$/i,
    expected: "a reverse-DNS identifier of letters, digits and hyphens",
  },
  MASTHEAD_ANDROID_PACKAGE: {
    pattern: /^[a-z]\w*(\.[a-z]\w*)+$/i,
    expected: "a reverse-DNS identifier of letters, digits and underscores",
  },
  MASTHEAD_FEEDBACK_ADDRESS: {
    pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
    expected: "one email address",
  },
  MASTHEAD_TIP_PRODUCT_IDS: {
    pattern: /^[\w.]+(\s*,\s*[\w.]+){2}$/,
    expected: "three product ids, cheapest first, separated by commas",
  },
};

type OwnerValues = Partial<Record<keyof typeof OWNER_VARIABLES, string>>;

/** Throws one error that lists every malformed variable and, if `isRequired`, every unset one. */
function readOwnerValues(isRequired: boolean): OwnerValues {
  const values: Record<string, string> = {};
  const problems: string[] = [];
  for (const [name, { pattern, expected }] of Object.entries(OWNER_VARIABLES)) {
    const value = process.env[name]?.trim() ?? "";
    if (pattern.test(value)) {
      values[name] = value;
    } else if (value || isRequired) {
      problems.push(`${name} is ${value ? `"${value}"` : "not set"}; expected ${expected}.`);
    }
  }
  if (problems.length > 0) {
    throw new Error(["Invalid build environment (see docs/release.md):", ...problems].join("\n"));
  }
  return values;
}

export default function createExpoConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const variant = process.env.APP_VARIANT?.trim().toLowerCase() || "preview";
  if (!VARIANTS.includes(variant)) {
    throw new Error(`APP_VARIANT is "${variant}"; expected one of ${VARIANTS.join(", ")}.`);
  }
  const isDevelopment = variant === "development";
  const identifierSuffix = isDevelopment ? ".dev" : "";
  const values = readOwnerValues(variant === "production");

  return {
    ...config,
    name: isDevelopment ? `${config.name} (Dev)` : config.name,
    ios: {
      ...config.ios,
      bundleIdentifier:
        (values.MASTHEAD_IOS_BUNDLE_ID ?? PLACEHOLDER_IDENTIFIER) + identifierSuffix,
    },
    android: {
      ...config.android,
      package: (values.MASTHEAD_ANDROID_PACKAGE ?? PLACEHOLDER_IDENTIFIER) + identifierSuffix,
      blockedPermissions: [
        ...(config.android?.blockedPermissions ?? []),
        // Only a debug build uses the network, to load its bundle from Metro.
        ...(isDevelopment ? [] : ["android.permission.INTERNET"]),
      ],
    },
    extra: {
      ...config.extra,
      feedbackAddress: values.MASTHEAD_FEEDBACK_ADDRESS,
      tipProductIds: values.MASTHEAD_TIP_PRODUCT_IDS?.split(",").map((id) => id.trim()),
    },
  };
}
