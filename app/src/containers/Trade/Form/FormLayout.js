import {useWindowDimensions} from 'react-native';
import {Button, Row} from '../../../components';
import {StepLayout} from '../StepLayout';
import {NumberPad} from './NumberPad';

/** On a lower screen a fixed pad would leave no room for the amount. */
const ROOM_FOR_FIXED_PAD = 520;

/**
 * The first step: a form over its pad and its `action`, a Button's props. With
 * `lowersPad`, Done puts the pad away. `keepInView` is as for StepLayout.
 */
export function FormLayout({pad, lowersPad, action, keepInView, children}) {
  const isPadFixed = useWindowDimensions().height >= ROOM_FOR_FIXED_PAD;
  const keys = pad.keys && <NumberPad {...pad.keys} />;
  const footer = (
    <>
      {isPadFixed && keys}
      <Row wrap>
        {lowersPad && keys && (
          <Button kind="tinted" label="Done" onPress={pad.close} />
        )}
        <Button grow {...action} />
      </Row>
    </>
  );
  return (
    <StepLayout
      footer={footer}
      isRuled={lowersPad && Boolean(keys)}
      keepInView={keepInView}>
      {children}
      {!isPadFixed && keys}
    </StepLayout>
  );
}
