import {auth} from './auth';
import {closing} from './closing';
import {common} from './common';
import {errors} from './errors';
import {nextEvent} from './nextEvent';
import {podium} from './podium';
import {rings} from './rings';
import {settings} from './settings';

export const en = {
  auth,
  closing,
  common,
  errors,
  nextEvent,
  podium,
  rings,
  settings,
};
