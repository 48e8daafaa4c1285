import { formatDuration } from '@homeroll/common/formatDuration';
import { getJourneyDistanceKm } from '@homeroll/common/journey/route';
import { DISPLAY_BOUNDS, fitSize } from '@homeroll/common/renditionSizes';
import { getJourney } from '../geo/journeys.js';
import { getTileSettings } from '../geo/tiles/tileSettings.js';
import { getSiteName } from '../settings/queries.js';
import { getShareLinkPath } from '../sharing/shareLinkPath.js';
import { getLocalization } from '../web/localization.js';
import { renderPage } from '../web/renderPage.js';
import { createDateFormatters } from './dateFormatters.js';
import { buildAlbumRoute } from './mapLayout.js';
import { getSharedAlbum, listSharedPhotos } from './queries.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const STYLESHEETS = [
  '/assets/vendor/photoswipe.css',
  '/assets/guest/album.css',
  '/assets/guest/grid.css',
  '/assets/guest/overlays.css',
];
const MAP_STYLESHEETS = ['/assets/vendor/leaflet.css', '/assets/guest/map.css'];

function describeCell(photo, heading, { formatTime }) {
  const caption = photo.takenAt
    ? `${heading} · ${formatTime(photo.takenAt)}`
    : heading;

  return {
    ...photo,
    ...fitSize(photo, DISPLAY_BOUNDS),
    caption,
    duration: photo.durationSec && formatDuration(photo.durationSec),
  };
}

function groupPhotosByDay(photos, localization) {
  const { t, formatDay } = localization;
  const days = [];
  for (const photo of photos) {
    const date = photo.takenAt?.slice(0, 'YYYY-MM-DD'.length) ?? '';
    if (days.at(-1)?.date !== date) {
      const heading = date ? formatDay(date) : t('undated');
      days.push({ date, heading, cells: [] });
    }
    const day = days.at(-1);
    day.cells.push(describeCell(photo, day.heading, localization));
  }
  return days;
}

function formatSummary(album, { t, formatDateRange }) {
  return [
    album.placeName,
    album.startDate && formatDateRange(album.startDate, album.endDate),
    album.photoCount > 0 && t('photoCount', { count: album.photoCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns null for an album with neither a journey nor a place. */
async function describeMap({ config, db }, album, t) {
  const { stops, legs } = await getJourney(db, album.id);
  const route = buildAlbumRoute(album, { stops, legs });
  if (!route) {
    return null;
  }

  return {
    label: t('map.label', {
      names: route.stops.map(stop => stop.name).join(', '),
    }),
    attribution: getTileSettings(config).tileAttribution,
    stops,
    summary:
      legs.length > 0 &&
      t('map.summary', {
        count: legs.length,
        distanceKm: Math.round(getJourneyDistanceKm({ stops })),
      }),
  };
}

/**
 * Renders one page of photos. Only the first has the map; grid.js appends the
 * days of the later pages to it.
 */
export async function renderAlbumPage(context, reply) {
  const { db } = context;
  const { query, shareLink } = reply.request;
  const { language, t } = getLocalization(reply.request);
  const localization = { t, ...createDateFormatters(language) };
  const [album, { photos, nextCursor }, siteName] = await Promise.all([
    getSharedAlbum(db, shareLink.albumId),
    listSharedPhotos(db, shareLink.albumId, query.cursor),
    getSiteName(db),
  ]);
  const map = query.cursor ? null : await describeMap(context, album, t);

  return renderPage(reply, 'guest/templates/album', {
    language,
    t,
    siteName,
    map,
    nextCursor,
    title: album.title,
    summary: formatSummary(album, localization),
    photoCount: album.photoCount,
    days: groupPhotosByDay(photos, localization),
    hasSlideshow: photos.some(photo => photo.kind === 'image'),
    isFirstPage: !query.cursor,
    linkPath: getShareLinkPath(shareLink),
    remainingDayCount: Math.floor((shareLink.expiresAt - Date.now()) / DAY_MS),
    stylesheets: [...STYLESHEETS, ...(map ? MAP_STYLESHEETS : [])],
    scripts: [
      '/assets/guest/album.js',
      ...(map ? ['/assets/guest/map.js'] : []),
    ],
  });
}
