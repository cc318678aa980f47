import {useState} from 'react';
import {Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Button, Notice, Row, Text} from '../../components';
import {selectIsAppHidden} from '../../store/appLock';
import {makeStyles, space} from '../../styles';
import {cropPhoto} from '../../utils/device/photos';
import {CropFrame, WHOLE_PHOTO} from './CropFrame';

export function Cropper({photo, onCropped, onClose}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A modal lies above everything, the lock's cover included.
  const isAppHidden = useSelector(selectIsAppHidden);
  const [edges, setEdges] = useState(WHOLE_PHOTO);
  const [progress, setProgress] = useState('idle');

  function crop() {
    setProgress('cropping');
    cropPhoto(photo, {
      x: edges.left * photo.width,
      y: edges.top * photo.height,
      width: (edges.right - edges.left) * photo.width,
      height: (edges.bottom - edges.top) * photo.height,
    }).then(onCropped, () => setProgress('failed'));
  }

  return (
    <Modal
      visible={!isAppHidden}
      onRequestClose={onClose}
      aria-label="Crop the photo">
      <View
        style={[
          styles.page,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <View style={styles.content}>
          <Text modest variant="title" heading>
            Crop the photo
          </Text>
          <Text modest color="muted">
            Drag the corners in, but leave the whole document or face inside.
          </Text>
          <CropFrame photo={photo} edges={edges} onChange={setEdges} />
          {progress === 'failed' && (
            <Notice
              tone="error"
              title="This photo could not be prepared. Choose another."
            />
          )}
          <Row wrap>
            <Button grow kind="tinted" label="Cancel" onPress={onClose} />
            <Button
              grow
              label="Use photo"
              loading={progress === 'cropping'}
              onPress={crop}
            />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  page: {flex: 1, alignItems: 'center', backgroundColor: colors.page},
  content: {
    flex: 1,
    width: '100%',
    maxWidth: 720,
    padding: space.l,
    gap: space.m,
  },
}));
