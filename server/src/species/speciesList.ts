import type { Species } from '@swardline/core';
import speciesData from './species.json' with { type: 'json' };

/**
 * A model-written list of trees and palms planted in North America. Assets reference the ids, so
 * an id must not change when its entry is renamed.
 */
export const SPECIES_LIST: Species[] = speciesData;
