import {createHash} from 'node:crypto';
import {parseDay} from '@exchange/core/days';
import {
  DETAIL_RULES,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  PHOTOS,
  tidyText,
} from '@exchange/core/identity';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {ApiError, invalid} from '../platform/errors.js';

const LONGEST_SIDE = 2000;
const MEGABYTE = 2 ** 20;
const MOST_FILES = Object.keys(PHOTOS).length;
const LARGEST_UPLOAD_MEGABYTES = MOST_FILES * MAX_PHOTO_MEGABYTES + 1;

export const MULTIPART_OPTIONS = {
  // An oversized file is cut short, and refused below with its field's name.
  throwFileSizeLimit: false,
  limits: {
    fileSize: MAX_PHOTO_MEGABYTES * MEGABYTE,
    files: MOST_FILES,
    fieldSize: 1024,
    parts: 20,
  },
};

// Checked before sharp sees a file, which would also render SVG and more.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// Decoding shares its threads with the checking of passwords.
const decodeInTurn = pLimit(1);

/** An upright JPEG of a modest size. Re-encoding leaves all metadata behind. */
async function cleanPhoto(name, {bytes, truncated}) {
  if (truncated)
    throw invalid(
      `This photo is over ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller one.`,
      name,
    );
  const refuse = () => {
    throw invalid(
      'This file is not a photo that we can open. Use a JPEG, PNG or WebP.',
      name,
    );
  };
  if (!PHOTO_SIGNATURE.test(bytes.toString('latin1', 0, 12))) refuse();
  const image = sharp(bytes, {limitInputPixels: false, failOn: 'error'});
  const {width, height} = await image.metadata().catch(refuse);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw invalid(
      `This photo is over ${MAX_PHOTO_MEGAPIXELS} megapixels. Choose a smaller one.`,
      name,
    );
  }
  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 90})
    .toBuffer()
    .catch(refuse);
}

/** The form as it was sent: `{texts, files}`, each by name. */
export async function readForm(request) {
  if (!request.isMultipart())
    throw invalid('Send the form and its photos as multipart/form-data');
  if (
    Number(request.headers['content-length']) >
    LARGEST_UPLOAD_MEGABYTES * MEGABYTE
  ) {
    throw new ApiError(
      413,
      'invalid_request',
      `This upload is too large. Each photo may be ${MAX_PHOTO_MEGABYTES} MB.`,
    );
  }
  const texts = new Map();
  const files = new Map();
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') {
        files.set(part.fieldname, {
          bytes: await part.toBuffer(),
          truncated: part.file.truncated,
        });
      } else if (typeof part.value === 'string') {
        texts.set(part.fieldname, part.value);
      }
    }
  } catch {
    throw invalid(
      'The upload was cut short or holds too many parts. Try again.',
    );
  }
  return {texts, files};
}

export function digestOf({texts, files}) {
  const hash = createHash('sha256').update(JSON.stringify([...texts]));
  for (const [name, {bytes}] of files) hash.update(name).update(bytes);
  return hash.digest('base64url');
}

/** The verification form as `{details, photos}`, checked and ready to store. */
export async function checkForm({texts, files}, today) {
  const details = {};
  for (const [name, problemWith] of Object.entries(DETAIL_RULES)) {
    details[name] = tidyText(texts.get(name) ?? '');
    const problem = problemWith(details[name], today);
    if (problem) throw invalid(problem, name);
  }

  const photos = {};
  for (const [name, {missing}] of Object.entries(PHOTOS)) {
    // A browser sends an empty file for a file field that was left alone.
    if (files.get(name)?.bytes.length)
      photos[name] = await decodeInTurn(cleanPhoto, name, files.get(name));
    else if (missing) throw invalid(missing, name);
  }
  return {details: {...details, dob: parseDay(details.dob)}, photos};
}
