function createPlace(name, country, lat, lon, sceneNames) {
  return { name, country, lat, lon, sceneNames };
}

const SEASIDE = ['coast', 'beach', 'village'];
const ISLANDS = ['beach', 'village', 'coast'];
const TOWN = ['village', 'meadow', 'city'];
const HIGHLANDS = ['mountains', 'lake', 'meadow'];
const METROPOLIS = ['city', 'lake', 'coast'];
const COUNTRYSIDE = ['meadow', 'lake', 'village'];

/** Where the demo photos were taken, with the scenes that suit each place. */
export const PLACES = {
  lisbon: createPlace('Lisbon', 'Portugal', 38.7251, -9.1498, SEASIDE),
  nazare: createPlace('Nazaré', 'Portugal', 39.6029, -9.0684, SEASIDE),
  coimbra: createPlace('Coimbra', 'Portugal', 40.2056, -8.4196, TOWN),
  porto: createPlace('Porto', 'Portugal', 41.1485, -8.611, SEASIDE),
  cangas: createPlace('Cangas de Onís', 'Spain', 43.3514, -5.1292, HIGHLANDS),
  cabrales: createPlace('Carreña', 'Spain', 43.3164, -4.8442, HIGHLANDS),
  potes: createPlace('Potes', 'Spain', 43.1546, -4.6206, HIGHLANDS),
  zurich: createPlace('Zürich', 'Switzerland', 47.3667, 8.55, METROPOLIS),
  innsbruck: createPlace('Innsbruck', 'Austria', 47.2627, 11.3945, HIGHLANDS),
  salzburg: createPlace('Salzburg', 'Austria', 47.7994, 13.044, COUNTRYSIDE),
  vienna: createPlace('Vienna', 'Austria', 48.2085, 16.3721, TOWN),
  piraeus: createPlace('Piraeus', 'Greece', 37.942, 23.6462, ISLANDS),
  naxos: createPlace('Naxos', 'Greece', 37.1056, 25.3764, ISLANDS),
  santorini: createPlace('Santorini', 'Greece', 36.4209, 25.4309, ISLANDS),
  kyoto: createPlace('Kyoto', 'Japan', 35.0211, 135.7538, COUNTRYSIDE),
  tokyo: createPlace('Tokyo', 'Japan', 35.6895, 139.6917, METROPOLIS),
  losAngeles: createPlace('Los Angeles', 'United States', 34.0522, -118.2437, [
    'beach',
    'city',
  ]),
  edinburgh: createPlace('Edinburgh', 'United Kingdom', 55.9521, -3.1965, TOWN),
  inverness: createPlace(
    'Inverness',
    'United Kingdom',
    57.4791,
    -4.224,
    HIGHLANDS,
  ),
  oban: createPlace('Oban', 'United Kingdom', 56.4153, -5.4718, [
    'coast',
    'lake',
  ]),
  keswick: createPlace(
    'Keswick',
    'United Kingdom',
    54.5995,
    -3.1326,
    COUNTRYSIDE,
  ),
  bristol: createPlace('Bristol', 'United Kingdom', 51.4552, -2.5966, TOWN),
};
