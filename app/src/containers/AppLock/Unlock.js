import {useCallback, useEffect} from 'react';
import {BackHandler, Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button, Stack, Text} from '../../components';
import {lockChanged} from '../../store/appLock';
import {signOut} from '../../store/session';
import {space} from '../../styles';
import {confirmPresence} from '../../utils/device/biometrics';
import {useStyles} from './styles';

export function Unlock() {
  const styles = useStyles();
  const dispatch = useDispatch();

  const unlock = useCallback(async () => {
    if (await confirmPresence('Unlock Exchange')) dispatch(lockChanged(false));
  }, [dispatch]);

  useEffect(() => {
    Keyboard.dismiss();
    unlock();
    // Back must not reach the screens beneath.
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, [unlock]);

  return (
    <Stack gap={space.m} style={styles.unlock}>
      <Text variant="headline" color="onBar" align="center" heading>
        Exchange is locked
      </Text>
      <Text color="onBarMuted" align="center">
        Unlock with your face or fingerprint, or sign out and use your password.
      </Text>
      <Button kind="hero" label="Unlock" onPress={unlock} />
      <Button
        kind="heroTinted"
        label="Sign out"
        onPress={() => dispatch(signOut())}
      />
    </Stack>
  );
}
