import {Card, ValueRow} from '../../components';
import {useSupportContactQuery} from '../../store/support';

export function SupportAddress({label}) {
  const {data: contact} = useSupportContactQuery();
  if (!contact) return null;
  return (
    <Card>
      <ValueRow copy label={label} value={contact.email} />
    </Card>
  );
}
