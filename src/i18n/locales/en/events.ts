/** `target` is a formatted number, and `noun` is in the singular. */
const formatCount = (target: string, noun: string) =>
  `${target} ${noun}${target === '1' ? '' : 's'}`;

export const events = {
  title: 'Events',
  detailTitle: 'Event',
  seeAll: 'See all',
  rules: {
    check_in: {
      goal: (_target: string) => 'Check in once',
      progress: (_done: string, _target: string) => 'Just check in',
      hint: 'Each member can check in once while the event runs.',
    },
    trip_count: {
      goal: (target: string) => `Make ${formatCount(target, 'trip')}`,
      progress: (done: string, target: string) => `${done} of ${formatCount(target, 'trip')}`,
      hint: 'Any trip that starts during the event counts once it is scored.',
    },
    transit_trip_count: {
      goal: (target: string) => `Take ${formatCount(target, 'transit ride')}`,
      progress: (done: string, target: string) => `${done} of ${formatCount(target, 'ride')}`,
      hint: 'Bus and subway trips that start during the event count. If one was logged as a drive, change its mode.',
    },
    distance_km: {
      goal: (target: string) => `Travel ${target} km`,
      progress: (done: string, target: string) => `${done} of ${target} km`,
      hint: 'Every trip that starts during the event adds its distance, by any mode.',
    },
    safe_trip_count: {
      goal: (target: string) => `Make ${formatCount(target, 'safe drive')}`,
      progress: (done: string, target: string) => `${done} of ${formatCount(target, 'drive')}`,
      hint: 'Drives that start during the event count if their safety score is 90 or more.',
    },
  },
  statuses: {
    claimable: 'Ready to claim',
    inProgress: 'In progress',
    upcoming: 'Coming up',
    claimed: 'Claimed',
    ended: 'Ended',
  },
  today: 'today',
  ends: (day: string) => `ends ${day}`,
  starts: (day: string) => `Starts ${day}`,
  claimBy: (day: string) => `Goal reached · claim by ${day}`,
  startLabel: 'Starts',
  endLabel: 'Ends',
  claimEndLabel: 'Claim by',
  claim: (points: string) => `Claim ${points}`,
  checkIn: (points: string) => `Check in for ${points}`,
  claimed: (points: string) => `${points} added to your points`,
  claimHints: {
    inProgress: 'Reach the goal to claim your points.',
    upcoming: "This event hasn't started yet.",
    ended: 'This event has ended.',
  },
  seeHistory: 'See point history',
  emptyTitle: 'No events right now',
  emptyMessage: 'New ones appear here and on Home. Your trips earn points either way.',
};
