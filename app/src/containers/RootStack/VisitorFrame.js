import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {RiskBanner} from '../../components/Legal/RiskBanner';
import {selectIsSignedIn} from '../../store/session';
import {size, space, useIsWide} from '../../styles';

/** Gives a visitor's screen its width in a wide window. Those that offer to buy get the risk warning. */
export function VisitorFrame({name, children}) {
  const isWide = useIsWide();
  const applies = !useSelector(selectIsSignedIn) && isWide;
  const width = {Welcome: styles.whole, VisitorMarkets: styles.table}[name];
  return (
    <>
      {applies && width && <RiskBanner />}
      <View style={[styles.whole, applies && (width ?? styles.page)]}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  whole: {flex: 1, width: '100%', alignSelf: 'center'},
  table: {maxWidth: size.widestPage, paddingHorizontal: space.xl},
  page: {maxWidth: size.visitorPage},
});
