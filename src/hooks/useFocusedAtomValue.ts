import { useFocusEffect } from "@react-navigation/native";
import { type Atom, useStore } from "jotai";
import { useCallback, useState } from "react";

/**
 * Like useAtomValue, but subscribed only while the screen is focused, so that an answer does not
 * recompute and render the tabs that stay mounted under the session.
 */
export function useFocusedAtomValue<Value>(sourceAtom: Atom<Value>): Value {
  const store = useStore();
  const [value, setValue] = useState(() => store.get(sourceAtom));
  useFocusEffect(
    useCallback(() => {
      const updateValue = (): void => setValue(store.get(sourceAtom));
      updateValue();
      return store.sub(sourceAtom, updateValue);
    }, [store, sourceAtom])
  );
  return value;
}
