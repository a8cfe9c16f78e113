import type { PlaceMatch } from '@apricate/rules';

const place = (name: string, country: string, lat: number, lon: number): PlaceMatch => ({
  id: name,
  name,
  region: '',
  country,
  lat,
  lon,
});

export const SAMPLE_PLACES = [
  place('Barcelona', 'Spain', 41.39, 2.17),
  place('Brisbane', 'Australia', -27.47, 153.03),
  place('Kathmandu', 'Nepal', 27.7, 85.32),
  place('Las Palmas', 'Spain', 28.12, -15.43),
  place('London', 'United Kingdom', 51.51, -0.13),
  place('Miami', 'United States', 25.77, -80.19),
  place('Oslo', 'Norway', 59.91, 10.75),
  place('Sydney', 'Australia', -33.87, 151.21),
];
