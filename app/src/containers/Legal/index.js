import {
  ErrorState,
  ListRow,
  Loading,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import {SampleNotice} from '../../components/Legal/LegalText';
import {LEGAL_TITLES} from '../../components/Legal/titles';
import {useLegalQuery} from '../../store/legal';
import {space} from '../../styles';
import {goTo} from '../../utils/navigation';

const DETAILS = ['address', 'registration', 'authorisation', 'email'];

function Company() {
  const {data, error, refetch} = useLegalQuery();
  if (!data)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  const {company} = data;
  return (
    <Stack gap={space.s}>
      {company.isSample && <SampleNotice />}
      <Text selectable weight="semibold">
        {company.name}
      </Text>
      {DETAILS.filter(detail => company[detail]).map(detail => (
        <Text key={detail} selectable color="muted">
          {company[detail]}
        </Text>
      ))}
    </Stack>
  );
}

export default function Legal() {
  return (
    <Screen title="Legal" cards>
      <Section title="Documents">
        {[...LEGAL_TITLES].map(([name, title]) => (
          <ListRow
            key={name}
            chevron
            title={title}
            onPress={() => goTo('LegalDocument', {name})}
          />
        ))}
      </Section>
      <Section title="Who runs this exchange">
        <Company />
      </Section>
    </Screen>
  );
}
