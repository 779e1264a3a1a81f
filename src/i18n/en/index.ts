import {auth} from './auth';
import {common} from './common';
import {errors} from './errors';
import {rings} from './rings';
import {settings} from './settings';

export const en = {
  auth,
  common,
  errors,
  rings,
  settings,
};
