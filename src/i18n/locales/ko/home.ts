import type { Locale } from '../en';

export const home: Locale['home'] = {
  greeting: (nickname) => `${nickname}님`,
  ready: '기록 대기 중',
  recording: '기록 중',
  firstTrip: '평소처럼 이동해 보세요',
  firstTripHint: '알아서 기록하고 포인트를 드려요.',
  tripInProgress: '이동 중이에요',
  tripEndsByItself: '도착하면 자동으로 저장돼요.',
  elapsedTime: '시간',
  pendingTrips: (count) => `이동 ${count}건을 저장했어요`,
  pendingTripsHint: '업로드되면 포인트가 들어와요.',
  todaysPoints: '오늘 모은 포인트',
  balance: (points) => `보유 포인트 ${points}`,
  nextBonus: (distance, points) => `오늘 ${distance} 더 가면 보너스 ${points}`,
  capProgress: (points, cap) => `오늘 기본 포인트 ${points} / ${cap}`,
  capReached: (cap) => `오늘 기본 포인트 ${cap}를 모두 채웠어요`,
};
