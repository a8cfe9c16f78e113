import type { PlaceMatch } from '@apricate/rules';
import { loadPlaceIndex, type PlaceIndex } from './places/place-index';
import { searchPlaces } from './places/search';

export interface PlacesService {
  search(query: string): Promise<PlaceMatch[]>;
}

/** The list is read on the first search, so it delays neither start-up nor a forecast. */
export function createPlacesService(): PlacesService {
  let index: Promise<PlaceIndex> | undefined;
  return {
    async search(query) {
      index ??= loadPlaceIndex().catch((error: unknown) => {
        index = undefined;
        throw error;
      });
      return searchPlaces(await index, query);
    },
  };
}
