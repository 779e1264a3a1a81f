import {athletes} from './athletes';
import {auth} from './auth';
import {closing} from './closing';
import {common} from './common';
import {competitors} from './competitors';
import {errors} from './errors';
import {history} from './history';
import {links} from './links';
import {home} from './home';
import {nextEvent} from './nextEvent';
import {podium} from './podium';
import {practice} from './practice';
import {paywall} from './paywall';
import {ringLive} from './ringLive';
import {rings} from './rings';
import {scoringLimit} from './scoringLimit';
import {settings} from './settings';

export const en = {
  athletes,
  auth,
  closing,
  common,
  competitors,
  errors,
  history,
  links,
  home,
  nextEvent,
  podium,
  practice,
  paywall,
  ringLive,
  rings,
  scoringLimit,
  settings,
};
