import {assetOf} from '@exchange/core/assets';
import {Notice, Section, Text} from '../../components';
import {DESCRIPTIONS, THINLY_TRADED} from './descriptions';

export function About({asset}) {
  const {name} = assetOf(asset);
  return (
    <Section title={`About ${name}`}>
      <Text color="muted">{DESCRIPTIONS[asset]}</Text>
      {THINLY_TRADED.includes(asset) && (
        <Notice tone="warning">
          {`${name} is thinly traded. Few people buy or sell it anywhere, so its price can jump, and you may be unable to sell it when you want to.`}
        </Notice>
      )}
    </Section>
  );
}
