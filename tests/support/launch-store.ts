import { loadRecordsAtom } from "@/lib/store/records";
import { type AppStore, createAppStore } from "@/lib/store/services";
import type { Services } from "@/services/types";

/** Launches the app's store without rendering. */
export async function launchStore(services: Services): Promise<AppStore> {
  const store = createAppStore(services);
  await store.set(loadRecordsAtom);
  return store;
}
