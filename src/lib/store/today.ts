import { atomWithRefresh } from "jotai/utils";
import { toLocalDate } from "@/lib/study/local-date";
import { servicesAtom } from "./services";

/** The local date. Writing to the atom reads the clock again. */
export const todayAtom = atomWithRefresh((get) => toLocalDate(get(servicesAtom).clock.now()));
