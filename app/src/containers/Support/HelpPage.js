import {StyleSheet, View} from 'react-native';
import {ErrorState, Loading} from '../../components';
import WebPage from '../../components/WebPage';
import {useSupportContactQuery} from '../../store/support';
import {radius, useTheme} from '../../styles';

export function HelpPage() {
  const {dark} = useTheme();
  // Asking first shows our own error, with Retry, when the server is out of reach.
  const {data, error, isFetching, refetch} = useSupportContactQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  if (error && !isFetching)
    return <ErrorState error={error} onRetry={refetch} />;
  if (!data || error) return <Loading />;
  return (
    <View style={styles.page}>
      <WebPage
        title="Help page"
        url={`${data.helpPath}?scheme=${dark ? 'dark' : 'light'}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, overflow: 'hidden', borderRadius: radius.page},
});
