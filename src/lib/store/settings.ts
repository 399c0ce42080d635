import { atom, useAtomValue, useSetAtom } from "jotai";
import { CARDS } from "@/content/cards";
import { MAX_CARDS_PER_SESSION, MIN_CARDS_PER_SESSION } from "@/lib/storage/defaults";
import type { Settings } from "@/lib/storage/types";
import { toLocalDate } from "@/lib/study/local-date";
import { createInitialProgress } from "@/lib/study/scheduling";
import { cardProgressAtom, saveRecordsAtom, settingsAtom } from "./records";
import { servicesAtom } from "./services";

const updateSettingsAtom = atom(null, (get, set, changes: Partial<Settings>): void => {
  set(saveRecordsAtom, { settings: { ...get(settingsAtom), ...changes } });
});

/** The first selection ends onboarding and creates a progress row for each card that has none. */
export const selectCertificationAtom = atom(
  null,
  (get, set, association: string, level: string): void => {
    if (get(settingsAtom).association === null) {
      const today = toLocalDate(get(servicesAtom).clock.now());
      const newRows = createInitialProgress(CARDS, today);
      set(saveRecordsAtom, { cardProgress: { ...newRows, ...get(cardProgressAtom) } });
    }
    set(updateSettingsAtom, { association, level });
  }
);

const setCardsPerSessionAtom = atom(null, (_get, set, cardCount: number): void => {
  set(updateSettingsAtom, {
    cardsPerSession: Math.min(Math.max(cardCount, MIN_CARDS_PER_SESSION), MAX_CARDS_PER_SESSION),
  });
});

const setLightLabelsAtom = atom(null, (_get, set, hasLightLabels: boolean): void => {
  set(updateSettingsAtom, { hasLightLabels });
});

export function useSettings(): Settings {
  return useAtomValue(settingsAtom);
}

export function useSelectCertification(): (association: string, level: string) => void {
  return useSetAtom(selectCertificationAtom);
}

export function useSetCardsPerSession(): (cardCount: number) => void {
  return useSetAtom(setCardsPerSessionAtom);
}

export function useSetLightLabels(): (hasLightLabels: boolean) => void {
  return useSetAtom(setLightLabelsAtom);
}
