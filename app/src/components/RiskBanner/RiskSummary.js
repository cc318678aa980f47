import {Sheet, Stack, Text} from '..';
import {space} from '../../styles';

const RISKS = {
  'You could lose all the money you invest':
    'Prices can fall as fast as they rise, and a coin can become worthless. Cyber-attacks, crime and the failure of a firm can cost you your coins too.',
  'Do not expect to be protected':
    'Coins are not bank deposits. Do not count on a compensation scheme or an ombudsman to make good a loss.',
  'You may not be able to sell when you want':
    'Some coins are thinly traded. Trading also stops while we have no price that we can trust, and a fault can delay a sale or a withdrawal.',
  'Crypto can be complex':
    'Find out what a coin is for before you buy it. If an offer sounds too good to be true, it probably is.',
  'Do not put all your eggs in one basket':
    'A common rule of thumb is to keep no more than 10% of your money in high-risk investments.',
};

export default function RiskSummary({onClose}) {
  return (
    <Sheet title="The main risks" onClose={onClose}>
      <Stack gap={space.l}>
        {Object.entries(RISKS).map(([title, detail]) => (
          <Stack key={title} gap={space.xs}>
            <Text weight="bold" heading level={3}>
              {title}
            </Text>
            <Text color="muted">{detail}</Text>
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
}
