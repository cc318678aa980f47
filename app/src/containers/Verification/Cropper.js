import {useState} from 'react';
import {Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Button, Notice, Row, Text} from '../../components';
import {selectIsAppHidden} from '../../store/appLock';
import {makeStyles, radius, size, space} from '../../styles';
import {cropPhoto} from '../../utils/device/photos';
import {CropFrame, WHOLE_PHOTO} from './CropFrame';

export function Cropper({photo, onCropped, onClose}) {
  const styles = useStyles();
  const {top, right, bottom, left} = useSafeAreaInsets();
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
          styles.frame,
          {paddingTop: top, paddingLeft: left, paddingRight: right},
        ]}>
        <View style={styles.header}>
          <Text modest variant="title" color="onBar" heading>
            Crop the photo
          </Text>
        </View>
        <View style={[styles.page, {paddingBottom: bottom}]}>
          <View style={styles.content}>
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
      </View>
    </Modal>
  );
}

const COLUMN = {width: '100%', maxWidth: size.visitorPage, alignSelf: 'center'};

const useStyles = makeStyles(({colors}) => ({
  // The status bar's white text needs the blue header, as on every screen.
  frame: {flex: 1, backgroundColor: colors.bar},
  header: {
    ...COLUMN,
    minHeight: size.header,
    justifyContent: 'center',
    paddingHorizontal: space.l,
  },
  page: {
    flex: 1,
    borderTopLeftRadius: radius.page,
    borderTopRightRadius: radius.page,
    backgroundColor: colors.page,
  },
  content: {...COLUMN, flex: 1, padding: space.l, gap: space.m},
}));
