import { type Atom, atom } from "jotai";

/** Returns a read-only view of `stateAtom` for screens that open only after it has been set. */
export function createRequiredAtom<Value>(
  stateAtom: Atom<Value | null>,
  name: string
): Atom<Value> {
  return atom((get) => {
    const value = get(stateAtom);
    if (value === null) {
      throw new Error(`${name} was read before it was set.`);
    }
    return value;
  });
}
