import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';

export const ICONS_BY_MODE = {
  car: Car,
  plane: Plane,
  train: TrainFront,
  boat: Ship,
  walk: Footprints,
};
