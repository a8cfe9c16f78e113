import { group } from 'd3-array';
import { readListFile, starterFiles } from '../../src/services/spots/spot-list';
import { readCoastline } from './coastline';
import { withoutDuplicates } from './duplicates';
import { positionFault, starterSpotSchema } from './faults';
import { readTownPositions } from './towns';

const WELL_COVERED = 4;

const spots = starterFiles().flatMap((file) => readListFile(file, starterSpotSchema));
const destinations = group(spots, ({ town, country }) => `${town}, ${country}`);
const towns = group(readTownPositions(), ({ name, country }) => `${name}, ${country}`);
const coastline = readCoastline();
const distinct = new Set(withoutDuplicates(spots));
const faults = [...destinations].flatMap(([destination, listed]) =>
  listed.flatMap((spot) => {
    const fault = distinct.has(spot)
      ? positionFault(spot, towns.get(destination) ?? [], coastline)
      : 'listed twice';
    return fault ? `${spot.name} (${spot.town}): ${fault}` : [];
  }),
);

for (const fault of faults) console.error(fault);
const wellCovered = [...destinations.values()].filter(({ length }) => length >= WELL_COVERED);
console.log(
  `${spots.length} spots at ${destinations.size} destinations, ${wellCovered.length} of them with ${WELL_COVERED} or more. ${faults.length} failed.`,
);
process.exitCode = faults.length > 0 ? 1 : 0;
