import {QRCanvas, frameLoop, rearCamera} from 'qr/dom.js';
import {useEffect, useRef} from 'react';

const VIDEO = {width: '100%', height: '100%', objectFit: 'cover'};

/** Frames are decoded in the page. Resolves with a way to turn the camera off. */
async function startReading(video, onRead) {
  const camera = await rearCamera(video);
  const canvas = new QRCanvas();
  const cancel = frameLoop(async () => {
    const text = await camera.readFrame(canvas, true);
    if (text) onRead(text);
  }, video);
  return () => {
    cancel();
    camera.stop();
  };
}

export default function QrCamera({onRead, onProblem}) {
  const video = useRef(null);
  useEffect(() => {
    const started = startReading(video.current, onRead).catch(({name}) =>
      onProblem(name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    // The user may leave while the browser is still asking them.
    return () => void started.then(stop => stop?.());
  }, [onRead, onProblem]);
  return <video ref={video} aria-label="Camera" muted style={VIDEO} />;
}
