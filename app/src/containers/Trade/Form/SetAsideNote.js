import {Text} from '../../../components';
import {useSetAside} from '../../../hooks/useSetAside';

/** Goes beside a balance, or a refusal for want of it. */
export function SetAsideNote({asset, ...look}) {
  const setAside = useSetAside(asset);
  if (!setAside) return null;
  return (
    <Text variant="small" color="muted" {...look}>
      {setAside}
    </Text>
  );
}
