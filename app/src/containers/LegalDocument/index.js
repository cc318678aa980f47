import {Screen} from '../../components';
import {LegalText} from '../../components/Legal/LegalText';
import {LEGAL_TITLES} from '../../components/Legal/titles';
import {NotFound} from '../../components/NotFound';

export default function LegalDocument({route: {params}}) {
  const title = LEGAL_TITLES.get(params.name);
  if (!title) return <NotFound />;
  return (
    <Screen title={title}>
      <LegalText name={params.name} version={params.version} />
    </Screen>
  );
}
