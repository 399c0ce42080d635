import { atom, createStore } from "jotai";
import { createWriteQueue } from "@/lib/storage/write-queue";
import type { Services } from "@/services/types";

export type AppStore = ReturnType<typeof createStore>;

const providedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom((get): Services => {
  const services = get(providedServicesAtom);
  if (!services) {
    throw new Error("servicesAtom was read from a store that createAppStore did not create.");
  }
  return services;
});

export const writeQueueAtom = atom((get) => createWriteQueue(get(servicesAtom).storage));

export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(providedServicesAtom, services);
  return store;
}
