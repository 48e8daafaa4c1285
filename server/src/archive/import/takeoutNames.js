import path from 'node:path';
import { foldName } from '../fileNames.js';

// Takeout cuts a sidecar's name to this length, then adds "(1)" and ".json".
const TRUNCATED_STEM_LENGTH = 46;
const SIDECAR_SUFFIX = '.supplemental-metadata';

const EDITED_SUFFIXES = [
  '-edited',
  '-effects',
  '-bearbeitet',
  '-bewerkt',
  '-editado',
  '-editat',
  '-edytowane',
  '-ha editado',
  '-modificato',
  '-modifié',
  '-muokattu',
  '-redigerad',
  '-redigeret',
  '-upravené',
  '-відредаговано',
  '-отредактировано',
  '-изменено',
  '-измененный',
  '-編集済み',
  '-편집됨',
  '-编辑',
  '-已編輯',
  '-已编辑',
].map(foldName);

const MOTION_EXTENSION_PATTERN = /^\.(mp4|mov|mp)$/i;

// "Photos from 2019", "Fotos von 2019", "Фото 2019 г.", "2019 年の写真"
const YEAR_DIRECTORY_PATTERNS = [
  /^(photo|foto|фото|zdjęcia|bilder|billeder|kuvat|fotky)\S*( \S{1,6}){0,2} \d{4}( \S{1,4})?$/iu,
  /^\d{4} ?[年년].{0,3}(写真|사진|照片|相片)$/u,
];

export function isYearDirectoryName(name) {
  return YEAR_DIRECTORY_PATTERNS.some(pattern =>
    pattern.test(name.normalize()),
  );
}

/** Splits "IMG(1)" into `{ stem: 'IMG', counter: '(1)' }`. */
function splitCounter(text) {
  const [, stem, counter] = /^(.*?)(\(\d+\)|)$/s.exec(text);
  return { stem, counter };
}

function removeEditedSuffix(stem) {
  const index = stem.lastIndexOf('-');
  const ending = foldName(stem.slice(index));
  const mayBeTruncated = stem.length >= TRUNCATED_STEM_LENGTH;
  const isEdited =
    index > 0 &&
    EDITED_SUFFIXES.some(suffix =>
      mayBeTruncated ? suffix.startsWith(ending) : suffix === ending,
    );
  return isEdited ? stem.slice(0, index) : stem;
}

// Takeout replaces some of a title's punctuation in the file's name.
function maskPunctuation(text) {
  return foldName(text).replace(/[^\p{L}\p{N}]/gu, '_');
}

function indexSidecars(sidecars) {
  const sidecarsByStem = new Map();
  for (const sidecar of sidecars) {
    const { stem, counter } = splitCounter(
      foldName(sidecar.name).slice(0, -'.json'.length),
    );
    if (!sidecarsByStem.has(stem)) {
      sidecarsByStem.set(stem, new Map());
    }
    sidecarsByStem.get(stem).set(counter, sidecar);
  }
  return sidecarsByStem;
}

// Long names that begin alike share a stem, and only the title tells them apart.
function findTruncated(sidecarsByCounter, stem, counter) {
  const titleMatches = [...(sidecarsByCounter?.values() ?? [])].filter(
    ({ title }) =>
      !title || maskPunctuation(title).startsWith(maskPunctuation(stem)),
  );
  return titleMatches.length === 1 && !counter
    ? titleMatches[0]
    : titleMatches.find(sidecar => sidecar === sidecarsByCounter.get(counter));
}

function findByName(sidecarsByStem, stem, extension, counter) {
  const name = stem + extension;
  const getSidecars = length =>
    sidecarsByStem.get(foldName((name + SIDECAR_SUFFIX).slice(0, length)));

  const maxLength = name.length + SIDECAR_SUFFIX.length;
  for (let length = maxLength; length >= name.length; length -= 1) {
    const sidecar = getSidecars(length)?.get(counter);
    if (sidecar) {
      return sidecar;
    }
  }
  const truncatedSidecar =
    name.length > TRUNCATED_STEM_LENGTH &&
    findTruncated(getSidecars(TRUNCATED_STEM_LENGTH), stem, counter);
  return truncatedSidecar || getSidecars(stem.length)?.get(counter);
}

/**
 * Returns a Map from each of `mediaNames` that has a sidecar to that element of
 * `sidecars`, which are `{ name, title }`.
 */
export function matchTakeoutSidecars(mediaNames, sidecars) {
  const sidecarsByStem = indexSidecars(sidecars);
  const files = mediaNames.map(name => {
    const { name: fullStem, ext: extension } = path.parse(name.normalize());
    const { stem, counter } = splitCounter(fullStem);
    // "IMG(1).jpg" is a name of its own, or the second file named "IMG.jpg".
    const sidecar =
      findByName(sidecarsByStem, fullStem, extension, '') ??
      findByName(sidecarsByStem, stem, extension, counter);
    return { name, fullStem, stem, counter, extension, sidecar };
  });

  // An edited copy, and the video of a Live Photo, use the photo's sidecar.
  const sidecarsByMediaStem = new Map(
    files
      .filter(file => file.sidecar)
      .map(file => [foldName(file.fullStem), file.sidecar]),
  );
  const findByMediaStem = stem => sidecarsByMediaStem.get(foldName(stem));

  function findSharedSidecar({ fullStem, stem, counter, extension }) {
    const originalStem = removeEditedSuffix(stem);
    if (originalStem !== stem) {
      return (
        findByName(sidecarsByStem, originalStem, extension, counter) ??
        findByMediaStem(originalStem + counter)
      );
    }
    return MOTION_EXTENSION_PATTERN.test(extension)
      ? (findByMediaStem(fullStem) ?? findByMediaStem(fullStem + extension))
      : undefined;
  }

  return new Map(
    files
      .map(file => [file.name, file.sidecar ?? findSharedSidecar(file)])
      .filter(([, sidecar]) => sidecar),
  );
}
