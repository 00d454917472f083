import type { Locale } from '../en';

export const events: Locale['events'] = {
  title: '이벤트',
  detailTitle: '이벤트',
  seeAll: '전체 보기',
  rules: {
    check_in: {
      goal: () => '출석 체크하기',
      progress: () => '출석만 하면 끝',
      hint: '이벤트 기간에 한 번만 참여할 수 있어요.',
    },
    trip_count: {
      goal: (target) => `${target}회 이동하기`,
      progress: (done, target) => `${done}/${target}회`,
      hint: '이벤트 기간에 출발한 이동은 점수가 나오면 반영돼요.',
    },
    transit_trip_count: {
      goal: (target) => `대중교통 ${target}회 타기`,
      progress: (done, target) => `${done}/${target}회`,
      hint: '이벤트 기간에 출발한 버스·지하철 이동이 반영돼요. 자동차로 기록됐다면 이동 수단을 바꿔 주세요.',
    },
    distance_km: {
      goal: (target) => `${target} km 이동하기`,
      progress: (done, target) => `${done}/${target} km`,
      hint: '이벤트 기간에 출발한 모든 이동 거리가 수단에 상관없이 더해져요.',
    },
    safe_trip_count: {
      goal: (target) => `안전 운전 ${target}회 하기`,
      progress: (done, target) => `${done}/${target}회`,
      hint: '이벤트 기간에 출발한 운전 중 안전 점수가 90점 이상인 기록이 반영돼요.',
    },
  },
  statuses: {
    claimable: '받을 수 있어요',
    inProgress: '진행 중',
    upcoming: '곧 시작',
    claimed: '받기 완료',
    ended: '종료',
  },
  today: '오늘',
  ends: (day) => `${day}까지`,
  starts: (day) => `${day} 시작`,
  claimBy: (day) => `목표 달성 · ${day}까지 받기`,
  startLabel: '시작',
  endLabel: '종료',
  claimEndLabel: '받기 기한',
  claim: (points) => `${points} 받기`,
  checkIn: (points) => `출석하고 ${points} 받기`,
  claimed: (points) => `${points}를 받았어요`,
  claimHints: {
    inProgress: '목표를 달성하면 포인트를 받을 수 있어요.',
    upcoming: '아직 시작하지 않은 이벤트예요.',
    ended: '종료된 이벤트예요.',
  },
  seeHistory: '포인트 내역 보기',
  emptyTitle: '진행 중인 이벤트가 없어요',
  emptyMessage: '새 이벤트는 이곳과 홈에서 알려드려요. 이동 포인트는 언제나 쌓여요.',
};
