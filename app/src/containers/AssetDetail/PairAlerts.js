import {splitPair} from '@exchange/core/assets';
import {useState} from 'react';
import {View} from 'react-native';
import {Section} from '../../components';
import {AlertRow} from '../../components/AlertRow';
import {AlertSheet} from '../../components/AlertSheet';
import {useAlerts} from '../../hooks/useAlerts';

/** The active alerts on a pair's asset, if there are any. */
export function PairAlerts({pair}) {
  const {alerts = []} = useAlerts();
  const [editing, setEditing] = useState(null);
  const {asset} = splitPair(pair);
  const own = alerts.filter(
    alert => alert.active && splitPair(alert.pair).asset === asset,
  );
  return (
    <>
      {own.length > 0 && (
        <Section title="My alerts">
          <View>
            {own.map(alert => (
              <AlertRow key={alert.id} alert={alert} onPress={setEditing} />
            ))}
          </View>
        </Section>
      )}
      {editing && (
        <AlertSheet alert={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
