import { CAMERAS_BY_USERNAME } from './members.js';

const FIRST_MINUTE_OF_DAY = 9 * 60 + 14;
const DAY_LENGTH_MINUTES = 11 * 60 + 27;
const POSITION_STEP_DEGREES = 0.0004;
const UNKNOWN_PLACE_SCENE_NAMES = ['village', 'meadow'];

function formatTime(fractionOfDay) {
  const minuteOfDay = FIRST_MINUTE_OF_DAY + fractionOfDay * DAY_LENGTH_MINUTES;
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 19);
}

function planDay({ date, place, photoCount, video }) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    kind: 'image',
    takenAt: date && `${date}T${formatTime(index / photoCount)}`,
    lat: place && place.lat + index * POSITION_STEP_DEGREES,
    lon: place?.lon,
    sceneNames: place?.sceneNames ?? UNKNOWN_PLACE_SCENE_NAMES,
  }));
  if (!video) {
    return photos;
  }
  const takenAt = `${date}T${formatTime(0.4)}`;
  return [
    ...photos,
    { ...photos[0], kind: 'video', takenAt, isPortrait: video === 'portrait' },
  ];
}

/**
 * Expands an entry of albums.js into one description for each file. Numbers
 * start at `firstFileNumber`, and select the picture and the file name.
 */
export function planFiles({ days, uploaders, people = [] }, firstFileNumber) {
  return days.flatMap(planDay).map(({ sceneNames, ...file }, index) => {
    const fileNumber = firstFileNumber + index;
    const username = uploaders[index % uploaders.length];
    const paddedNumber = String(400 + fileNumber).padStart(4, '0');
    return {
      fileNumber,
      fileName:
        file.kind === 'video'
          ? `VID_${paddedNumber}.mp4`
          : `IMG_${paddedNumber}.jpg`,
      username,
      camera: file.takenAt && CAMERAS_BY_USERNAME[username],
      sceneName: sceneNames[index % sceneNames.length],
      isPortrait: fileNumber % 7 === 6,
      people: people.slice(index % 5, (index % 5) + 2),
      ...file,
    };
  });
}
