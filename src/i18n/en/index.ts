import {auth} from './auth';
import {closing} from './closing';
import {common} from './common';
import {errors} from './errors';
import {home} from './home';
import {nextEvent} from './nextEvent';
import {podium} from './podium';
import {rings} from './rings';
import {scoringLimit} from './scoringLimit';
import {settings} from './settings';

export const en = {
  auth,
  closing,
  common,
  errors,
  home,
  nextEvent,
  podium,
  rings,
  scoringLimit,
  settings,
};
