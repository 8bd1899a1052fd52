import {createDictionary} from './createDictionary';
import {bundledDataSource} from './data/bundledDataSource';
import type {Dictionary} from './types';

/** Reads only the manifest. Each shard loads when a call first needs it. */
export const loadDictionary = (): Dictionary =>
  createDictionary(bundledDataSource);
