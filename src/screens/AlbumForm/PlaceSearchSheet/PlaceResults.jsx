import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { usePlacesQuery } from '@/services';
import { useDebouncedValue } from '@/utils/useDebouncedValue';
import { ListStatus } from '../ListStatus/ListStatus';

const ICONS_BY_KIND = {
  town: MapPin,
  region: MapIcon,
  country: Globe,
  airport: Plane,
};

function formatRegion({ kind, region, country }) {
  return kind === 'country' ? '' : [region, country].filter(Boolean).join(', ');
}

export function PlaceResults({ text, onSelect }) {
  const { t } = useTranslation('albumForm');
  const searchText = useDebouncedValue(text);
  const placesQuery = usePlacesQuery(searchText);
  const places = placesQuery.data;

  if (text === '') {
    return <ListStatus message={t('search.hint')} />;
  }
  if (!places) {
    return <ListStatus query={placesQuery} />;
  }
  if (places.length === 0) {
    return <ListStatus message={t('search.noResults')} />;
  }
  return places.map(place => (
    <ListRow
      key={`${place.kind} ${place.name} ${place.lat} ${place.lon}`}
      title={place.name}
      subtitle={formatRegion(place)}
      leading={<Icon icon={ICONS_BY_KIND[place.kind]} />}
      trailing={null}
      onPress={() => onSelect(place)}
    />
  ));
}
