import { splitWords } from '../text/normalizeText';
import { KNOWN_ROUTES, type KnownRoute } from './knownRoutes';
import { listRegionNames } from './regionNames';
import { REGION_IDS, type RegionId } from './regions';

export interface PlaceMatches {
  regions: RegionId[];
  routes: KnownRoute[];
}

function matchesAnyName(prefixes: string[], names: string[]): boolean {
  return names
    .map(splitWords)
    .some((words) => prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))));
}

/** Regions and routes with a name in which every typed word is a prefix of some word. */
export function findPlaces(text: string): PlaceMatches {
  const prefixes = splitWords(text);
  return {
    regions: REGION_IDS.filter((id) => matchesAnyName(prefixes, listRegionNames(id))),
    routes: KNOWN_ROUTES.filter((route) =>
      matchesAnyName(prefixes, [route.name, ...route.aliases]),
    ),
  };
}
