import sharp from 'sharp';
import {loadFaceApi} from './faceApi.js';

const WORKING_SIZE = 1200;
// The detector finds a face only at some scales, so each is tried.
const DETECTOR_SIZES = [224, 416, 608];

export async function createFaceFinder() {
  const faceApi = await loadFaceApi();

  async function detect(pixels) {
    let best = [];
    for (const inputSize of DETECTOR_SIZES) {
      const found = await faceApi.detectAllFaces(
        pixels,
        new faceApi.TinyFaceDetectorOptions({inputSize}),
      );
      if (topScore(found) > topScore(best)) best = found;
    }
    return best.sort((a, b) => b.box.area - a.box.area);
  }

  /**
   * The faces in a picture after turning it clockwise by `degrees`: how many
   * there are, how sure that is, and the descriptor of the largest.
   */
  return async function findFaces(image, degrees = 0) {
    const {data, info} = await sharp(image)
      .rotate(degrees)
      .resize(WORKING_SIZE, WORKING_SIZE, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .removeAlpha()
      .toColourspace('srgb')
      .raw()
      .toBuffer({resolveWithObject: true});
    const pixels = faceApi.tf.tensor3d(data, [info.height, info.width, 3]);
    try {
      const detections = await detect(pixels);
      if (detections.length === 0) return {count: 0, score: 0};
      const {descriptor} = await new faceApi.DetectSingleFaceLandmarksTask(
        Promise.resolve({detection: detections[0]}),
        pixels,
        false,
      ).withFaceDescriptor();
      return {
        count: detections.length,
        score: topScore(detections),
        descriptor,
      };
    } finally {
      pixels.dispose();
    }
  };
}

const topScore = detections =>
  Math.max(0, ...detections.map(({score}) => score));

/** 0 for the same picture, and about 0.8 for strangers. */
export const faceDistance = (a, b) =>
  Math.hypot(
    ...a.descriptor.map((value, index) => value - b.descriptor[index]),
  );
