import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from '../../components';
import {selectIsAppHidden, selectIsLocked} from '../../store/appLock';
import {Unlock} from './Unlock';
import {useStyles} from './styles';

/** The app stays mounted beneath the cover, so nothing typed is lost. */
export default function AppLock({children}) {
  const styles = useStyles();
  const isLocked = useSelector(selectIsLocked);
  const isHidden = useSelector(selectIsAppHidden);

  return (
    <View style={styles.fill}>
      <View
        style={[styles.fill, isHidden && styles.hidden]}
        aria-hidden={isHidden}
        collapsable={false}>
        {children}
      </View>
      {isHidden && (
        <View style={styles.cover}>
          <Icon name="shield-lock-outline" size={72} color="onBar" />
          {isLocked && <Unlock />}
        </View>
      )}
    </View>
  );
}
