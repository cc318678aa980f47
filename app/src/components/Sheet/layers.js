import {createContext, useContext, useEffect, useId, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const OpenSheets = createContext();

/** Draws sheets over its children, which screen readers skip while one is open. */
export function SheetProvider({children}) {
  const sheets = useState([]);
  const [ids] = sheets;
  return (
    <OpenSheets value={sheets}>
      <Portal.Host>
        <View
          aria-hidden={ids.length > 0}
          collapsable={false}
          style={styles.page}>
          {children}
        </View>
      </Portal.Host>
    </OpenSheets>
  );
}

/** Counts the caller as an open sheet, and says whether a later one covers it. */
export function useIsCovered() {
  const id = useId();
  const [ids, setIds] = useContext(OpenSheets);
  useEffect(() => {
    setIds(open => [...open, id]);
    return () => setIds(open => open.filter(other => other !== id));
  }, [id, setIds]);
  return ids.slice(0, -1).includes(id);
}

const styles = StyleSheet.create({page: {flex: 1}});
