import type { Locale } from './en';
import { account } from './ko/account';
import { auth } from './ko/auth';
import { common } from './ko/common';
import { community } from './ko/community';
import { events } from './ko/events';
import { home } from './ko/home';
import { invite } from './ko/invite';
import { legal } from './ko/legal';
import { notifications } from './ko/notifications';
import { permissions } from './ko/permissions';
import { quiz } from './ko/quiz';
import { report } from './ko/report';
import { rewards } from './ko/rewards';
import { support } from './ko/support';
import { trips } from './ko/trips';

export const ko: Locale = {
  account,
  auth,
  common,
  community,
  events,
  home,
  invite,
  legal,
  notifications,
  permissions,
  quiz,
  report,
  rewards,
  support,
  trips,
};
