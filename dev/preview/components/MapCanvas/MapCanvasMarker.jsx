import { Marker } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

export function MapCanvasMarker({ map, marker, children }) {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const mapMarker = new Marker({ element, offset: marker.offset })
      .setLngLat(marker.coordinates)
      .addTo(map);
    return () => mapMarker.remove();
  }, [map, element, marker]);

  return createPortal(children, element);
}
