import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Notice, Row, Sheet, Text} from '../../components';
import {space} from '../../styles';
import {cropPhoto} from '../../utils/device/photos';
import {CropFrame, WHOLE_PHOTO} from './CropFrame';

/** Not a native modal: iOS would not show one, since its picker answers while still closing. */
export const Cropper = props => (
  <Sheet title="Crop the photo" scroll={false} onClose={props.onClose}>
    <Editor {...props} />
  </Sheet>
);

function Editor({photo, onCropped, onClose}) {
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
    <View style={styles.editor}>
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
  );
}

const styles = StyleSheet.create({
  editor: {flex: 1, padding: space.l, paddingTop: 0, gap: space.m},
});
