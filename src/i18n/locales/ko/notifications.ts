import type { Locale } from '../en';

export const notifications: Locale['notifications'] = {
  title: '알림',
  buttonWithUnread: (count) => `알림, 읽지 않은 알림 ${count}개`,
  unread: '읽지 않음',
  markAllRead: '모두 읽음으로 표시',
  emptyTitle: '아직 알림이 없어요',
  emptyMessage: '쿠폰, 퀴즈 상금, 댓글, 이벤트 소식을 여기에 모아 드려요.',
  kinds: {
    announcement: '공지',
    community: '커뮤니티',
    coupon: '쿠폰',
    event: '이벤트·혜택',
    invite: '친구 초대',
    quiz: '퀴즈',
    support: '고객센터',
  },
  offers: {
    inbox: '상금, 쿠폰, 답변 소식을 알려드려요.',
    coupon: '코드가 도착하면 알려드려요.',
    eventNews: '새 이벤트 알림 받기',
  },
  advertising: { label: '(광고)', optOutHint: '수신 거부: 마이 > 알림' },
  settings: {
    title: '알림 설정',
    allowedTitle: '알림이 켜져 있어요',
    allowedMessage: '쿠폰, 상금, 댓글, 문의 답변 소식을 알려드려요.',
    deniedTitle: '알림이 꺼져 있어요',
    deniedMessage: '퀴즈 알림도 울리지 않아요. 새 소식은 알림함에서 확인해 주세요.',
    allow: '알림 허용하기',
    openSystemSettings: '설정 열기',
    eventNews: '이벤트·혜택 소식',
    eventNewsHint: '광고성 정보예요. 밤 9시부터 아침 8시까지는 보내지 않아요.',
    eventNewsEnabled: (date) => `${date} 이벤트·혜택 소식 수신에 동의했어요.`,
    eventNewsDisabled: (date) => `${date} 이벤트·혜택 소식 수신을 해제했어요.`,
    deliveryNote:
      '앱이 닫혀 있을 때 온 소식은 다음 이동이 끝나거나 앱을 열 때 도착해요. 퀴즈 시작 알림은 앱을 열지 않아도 울려요.',
  },
};
