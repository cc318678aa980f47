import {createContext, useContext, useEffect, useId, useState} from 'react';

const Ids = createContext();

/** Keeps the open sheets in order, for whatever has to stand back from them. */
export const OpenSheets = ({children}) => (
  <Ids value={useState([])}>{children}</Ids>
);

export function useIsSheetOpen() {
  const [ids] = useContext(Ids);
  return ids.length > 0;
}

/** Counts the caller as an open sheet, and says whether a later one covers it. */
export function useSheetLayer() {
  const id = useId();
  const [ids, setIds] = useContext(Ids);
  useEffect(() => {
    setIds(open => [...open, id]);
    return () => setIds(open => open.filter(other => other !== id));
  }, [id, setIds]);
  return {isCovered: ids.slice(0, -1).includes(id)};
}
