import {Sheet} from '..';
import {LegalText} from './LegalText';
import {LEGAL_TITLES} from './titles';

export const LegalSheet = ({name, version, ...sheet}) => (
  <Sheet tall title={LEGAL_TITLES.get(name)} {...sheet}>
    <LegalText name={name} version={version} />
  </Sheet>
);
