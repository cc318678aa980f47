import {createFaceFinder, faceDistance} from './faces.js';
import {SAME_PICTURE} from './judge.js';
import {readZone} from './zone.js';

const QUARTER_TURNS = [0, 90, 270, 180];

const findFaces = await createFaceFinder();

// The zone says which way up its side is. On another side every turn is tried,
// since a face on its side may still be detected, and then matches nobody.
async function findPortrait(sides) {
  for (const {image, zone} of sides) {
    let best = {score: 0};
    for (const degrees of zone ? [zone.degrees] : QUARTER_TURNS) {
      const faces = await findFaces(image, degrees);
      if (faces.score > best.score) best = faces;
    }
    if (best.count > 0) return best;
  }
}

/** What the photos show. Either side of a card may hold the zone or the portrait. */
export async function examine({document, documentBack, selfie}) {
  const sides = [];
  for (const image of [document, documentBack].filter(Boolean)) {
    sides.push({image, zone: await readZone(image)});
  }
  const zones = sides.map(({zone}) => zone).filter(Boolean);
  const zone = zones.find(({intact}) => intact) ?? zones[0];
  if (!zone) return {};

  const face = await findFaces(selfie);
  const portrait = face.count > 0 ? await findPortrait(sides) : undefined;
  const distance = portrait && faceDistance(portrait, face);
  return {
    zone,
    distance,
    selfieFaces: face.count,
    selfieIsDocument:
      distance < SAME_PICTURE && Boolean(await readZone(selfie)),
  };
}
