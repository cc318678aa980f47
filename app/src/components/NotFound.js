import {Empty, Screen} from '.';
import {goToStart} from '../utils/navigation';

export function NotFound() {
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
