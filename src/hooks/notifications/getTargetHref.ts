import type { Href } from 'expo-router';

import type { InboxMessage } from '../../api/notifications';

/** Without an id it opens the subject's list. A type of a newer server opens the inbox. */
export function getTargetHref({ type, id }: InboxMessage['target']): Href {
  switch (type) {
    case 'coupon':
      return id ? `/coupons?id=${id}` : '/coupons';
    case 'event':
      return id ? `/events/${id}` : '/events';
    case 'invite':
      return '/invite';
    case 'pointHistory':
      return '/history';
    case 'post':
      return id ? `/posts/${id}` : '/community';
    case 'quiz':
      return '/quiz';
    case 'supportTicket':
      return id ? `/support/${id}` : '/support';
    default:
      return '/inbox';
  }
}
