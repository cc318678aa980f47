import {View} from 'react-native';
import {Row, Text} from '../../components';
import {LegalLink} from '../../components/Legal/LegalLink';
import {useLegalQuery} from '../../store/legal';
import {space} from '../../styles';

/** The `version` of the terms on offer, and `accepting(send)`, which calls `send(version)`. */
export function useTerms() {
  const {data, refetch} = useLegalQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  async function accepting(send) {
    const {termsVersion} = data ?? (await refetch().unwrap());
    try {
      await send(termsVersion);
    } catch (error) {
      if (error.code === 'terms_changed') await refetch();
      throw error;
    }
  }

  return {version: data?.termsVersion, accepting};
}

export const Terms = ({version}) => (
  <View>
    <Text variant="small" color="muted">
      By creating an account, you accept our terms and confirm that you have
      read our privacy notice.
    </Text>
    <Row wrap style={{columnGap: space.l, rowGap: 0}}>
      <LegalLink name="terms" version={version} />
      <LegalLink name="privacy" version={version} />
    </Row>
  </View>
);
