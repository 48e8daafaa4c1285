import album from './album.json';
import albumForm from './albumForm.json';
import albums from './albums.json';
import common from './common.json';
import connect from './connect.json';
import errors from './errors.json';
import journey from './journey.json';
import notifications from './notifications.json';
import search from './search.json';
import selection from './selection.json';
import settings from './settings.json';
import share from './share.json';
import uploads from './uploads.json';
import viewer from './viewer.json';

export const ru = {
  album,
  albumForm,
  albums,
  common,
  connect,
  errors,
  journey,
  notifications,
  search,
  selection,
  settings,
  share,
  uploads,
  viewer,
};
