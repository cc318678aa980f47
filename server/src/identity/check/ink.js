import sharp from 'sharp';

const WINDOW_RADIUS = 20;
const MIN_CONTRAST = 10;
const MIN_MARK_HEIGHT = 8;
const MAX_MARK_HEIGHT = 90;

/** A picture in grey, turned clockwise by `degrees`, its long side `size`. */
export async function greyPage(image, {size, degrees}) {
  const {data, info} = await sharp(image)
    .rotate(degrees)
    .resize(size, size, {fit: 'inside'})
    .removeAlpha()
    .greyscale()
    .blur(0.8)
    .raw()
    .toBuffer({resolveWithObject: true});
  return {pixels: data, width: info.width, height: info.height};
}

/** The grey at any point, between pixels too. Beyond an edge, the edge's. */
export function greyAt({pixels, width, height}, pointX, pointY) {
  const x = Math.min(Math.max(pointX, 0), width - 1.001);
  const y = Math.min(Math.max(pointY, 0), height - 1.001);
  const at = Math.floor(y) * width + Math.floor(x);
  const across = x % 1;
  const top = pixels[at] + (pixels[at + 1] - pixels[at]) * across;
  const bottom =
    pixels[at + width] + (pixels[at + width + 1] - pixels[at + width]) * across;
  return top + (bottom - top) * (y % 1);
}

/** Sums of `value(grey)` over any rectangle, in constant time. */
function summedArea({pixels, width, height}, value) {
  const stride = width + 1;
  const sums = new Float64Array(stride * (height + 1));
  for (let y = 0; y < height; y++) {
    let row = 0;
    for (let x = 0; x < width; x++) {
      row += value(pixels[y * width + x]);
      sums[(y + 1) * stride + x + 1] = sums[y * stride + x + 1] + row;
    }
  }
  return (left, top, right, bottom) =>
    sums[bottom * stride + right] -
    sums[top * stride + right] -
    sums[bottom * stride + left] +
    sums[top * stride + left];
}

// Ink is judged against its surroundings (Niblack's rule), so that shadow,
// glare and a printed background do not matter.
function inkMask(page) {
  const {pixels, width, height} = page;
  const sum = summedArea(page, grey => grey);
  const squares = summedArea(page, grey => grey * grey);
  const mask = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    const top = Math.max(y - WINDOW_RADIUS, 0);
    const bottom = Math.min(y + WINDOW_RADIUS, height);
    for (let x = 0; x < width; x++) {
      const left = Math.max(x - WINDOW_RADIUS, 0);
      const right = Math.min(x + WINDOW_RADIUS, width);
      const area = (right - left) * (bottom - top);
      const mean = sum(left, top, right, bottom) / area;
      const spread = Math.sqrt(
        Math.abs(squares(left, top, right, bottom) / area - mean * mean),
      );
      const darkness = mean - pixels[y * width + x];
      mask[y * width + x] =
        darkness > Math.max(MIN_CONTRAST, 0.6 * spread) ? 1 : 0;
    }
  }
  return mask;
}

/** Erases the patch of ink that holds `start`, and gives its bounds. */
function takePatch(mask, width, start) {
  const box = {left: Infinity, top: Infinity, right: 0, bottom: 0};
  const waiting = [start];
  mask[start] = 0;
  while (waiting.length > 0) {
    const at = waiting.pop();
    const x = at % width;
    const y = (at - x) / width;
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
    for (const next of [at - 1, at + 1, at - width, at + width]) {
      if (mask[next]) {
        mask[next] = 0;
        waiting.push(next);
      }
    }
  }
  return box;
}

/** The patches of ink shaped like one character, from left to right. */
export function findMarks(page) {
  const mask = inkMask(page);
  const marks = [];
  for (let at = mask.indexOf(1); at !== -1; at = mask.indexOf(1, at)) {
    const {left, top, right, bottom} = takePatch(mask, page.width, at);
    const height = bottom - top + 1;
    const aspect = (right - left + 1) / height;
    if (
      height >= MIN_MARK_HEIGHT &&
      height <= MAX_MARK_HEIGHT &&
      aspect > 0.2 &&
      aspect < 1.25
    ) {
      marks.push({x: (left + right) / 2, y: (top + bottom) / 2, height});
    }
  }
  return marks.sort((a, b) => a.x - b.x);
}
