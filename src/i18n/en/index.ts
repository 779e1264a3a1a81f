import {athletes} from './athletes';
import {auth} from './auth';
import {bracket} from './bracket';
import {clips} from './clips';
import {closing} from './closing';
import {common} from './common';
import {competitors} from './competitors';
import {createRing} from './createRing';
import {errors} from './errors';
import {failures} from './failures';
import {history} from './history';
import {home} from './home';
import {invite} from './invite';
import {joinRing} from './joinRing';
import {links} from './links';
import {nextEvent} from './nextEvent';
import {notifications} from './notifications';
import {opponents} from './opponents';
import {paywall} from './paywall';
import {podium} from './podium';
import {practice} from './practice';
import {ringLive} from './ringLive';
import {rings} from './rings';
import {scoringLimit} from './scoringLimit';
import {settings} from './settings';
import {today} from './today';
import {unsent} from './unsent';

export const en = {
  athletes,
  auth,
  bracket,
  clips,
  closing,
  common,
  competitors,
  createRing,
  errors,
  failures,
  history,
  home,
  invite,
  joinRing,
  links,
  nextEvent,
  opponents,
  notifications,
  paywall,
  podium,
  practice,
  ringLive,
  rings,
  scoringLimit,
  settings,
  today,
  unsent,
};
