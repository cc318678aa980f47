import {UK_RISK_WARNING} from '@exchange/core/accounts';
import {View} from 'react-native';
import {Text} from '..';
import {LegalLink} from './LegalLink';

export const RiskNotice = look => (
  <View>
    <Text variant="small" {...look}>
      {UK_RISK_WARNING}
    </Text>
    <LegalLink name="risks" label="Take 2 mins to learn more" />
  </View>
);
