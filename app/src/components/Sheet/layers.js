import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {OpenSheets, useIsSheetOpen} from './openSheets';

const Page = ({children}) => (
  <View aria-hidden={useIsSheetOpen()} collapsable={false} style={styles.page}>
    {children}
  </View>
);

/** Draws sheets over its children, which screen readers skip while one is open. */
export const SheetProvider = ({children}) => (
  <OpenSheets>
    <Portal.Host>
      <Page>{children}</Page>
    </Portal.Host>
  </OpenSheets>
);

const styles = StyleSheet.create({page: {flex: 1}});
