import {Empty, Screen} from '../../components';
import {goToStart} from '../../utils/navigation';

export default function NotFound() {
  return (
    <Screen title="Not found">
      <Empty
        icon="link-variant-off"
        title="There is nothing at this address"
        detail="The link may be mistyped or cut short."
        action={{label: 'Go to the start', onPress: goToStart}}
      />
    </Screen>
  );
}
