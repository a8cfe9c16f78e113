import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Row, RowGroup } from '@/components/Rows';
import { DetailLayout } from '@/layouts/Detail.layout';

const CREDITS = [
  { title: 'Weather', note: 'Weather data by Open-Meteo.com, CC BY 4.0', url: 'https://open-meteo.com/' },
  {
    title: 'UV forecast',
    note: 'Copernicus Atmosphere Monitoring Service (CAMS), with NOAA GFS where that is missing',
    url: 'https://atmosphere.copernicus.eu/',
  },
  { title: 'Clear-sky UV in plans', note: 'The TEMIS model, KNMI and ESA', url: 'https://www.temis.nl/' },
  { title: 'Towns', note: 'GeoNames, CC BY 4.0', url: 'https://www.geonames.org/' },
  { title: 'Spots, islands and coasts', note: 'Model-compiled lists. Check access and safety locally.' },
  {
    title: 'Map',
    note: 'Drawn with MapLibre. Its data is credited on the map.',
    url: 'https://maplibre.org/',
  },
  {
    title: 'Skin scan',
    note: 'Face models by Google MediaPipe and HSE FaceRec, run with the Human library',
    url: 'https://github.com/vladmandic/human',
  },
  { title: 'Typeface', note: 'Figtree, SIL Open Font License 1.1' },
];

export function CreditsScreen(): ReactNode {
  return (
    <DetailLayout title="Data credits">
      <RowGroup>
        {CREDITS.map(({ url, ...credit }) => (
          <Row key={credit.title} {...credit} onPress={url ? () => Linking.openURL(url) : undefined} />
        ))}
      </RowGroup>
    </DetailLayout>
  );
}
