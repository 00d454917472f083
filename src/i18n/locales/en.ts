import { account } from './en/account';
import { auth } from './en/auth';
import { common } from './en/common';
import { community } from './en/community';
import { events } from './en/events';
import { home } from './en/home';
import { invite } from './en/invite';
import { legal } from './en/legal';
import { notifications } from './en/notifications';
import { permissions } from './en/permissions';
import { quiz } from './en/quiz';
import { report } from './en/report';
import { rewards } from './en/rewards';
import { support } from './en/support';
import { trips } from './en/trips';

export const en = {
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

export type Locale = typeof en;
