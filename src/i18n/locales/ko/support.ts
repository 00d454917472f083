import type { Locale } from '../en';

export const support: Locale['support'] = {
  troubleshooting: '문제 해결',
  liveCheck: '현재 상태',
  checks: {
    location: '위치',
    motion: '신체 활동',
    tracking: '이동 기록',
    lastFix: '마지막 위치 확인',
    unsentTrips: '보내지 못한 이동',
    connection: '연결',
    notifications: '알림',
    app: '앱',
    system: '운영체제',
  },
  permissionStatuses: {
    undetermined: '아직 요청하지 않음',
    denied: '허용 안 함',
    approximate: '대략적인 위치만',
    whenInUse: '앱 사용 중에만',
    always: '항상 허용',
    granted: '허용',
  },
  locationServiceOff: '휴대폰에서 꺼짐',
  trackingStates: { off: '꺼짐', paused: '일시정지', idle: '기록 대기 중', recording: '기록 중' },
  noFixYet: '아직 없음',
  noUnsentTrips: '없음',
  unsentTripCount: (count) => `${count}건`,
  online: '연결됨',
  unreachable: '길모아에 연결할 수 없음',
  checkPassed: '정상',
  checkFailed: '확인 필요',
  fix: '해결',
  resume: '다시 켜기',
  sendNow: '보내기',
  view: '보기',
  recheck: '확인',
  stepsTitle: '이동이나 포인트가 빠졌나요?',
  steps: {
    location: {
      title: '위치 켜기',
      hint: '정확한 위치를 ‘항상 허용’해야 이동이 기록돼요.',
    },
    restart: {
      title: '앱 다시 시작',
      hint: '휴대폰이 기록을 멈췄다면 다시 시작돼요.',
    },
    reset: {
      title: '앱 데이터 초기화',
      hint: '계정에서 모두 다시 불러와요. 포인트는 안전해요.',
    },
    support: { title: '문의하기', hint: '그래도 안 되면 알려주세요. 확인해 드릴게요.' },
  },
  faqTitle: '자주 묻는 질문',
  faq: [
    {
      question: '짧은 이동은 왜 저장되지 않나요?',
      answer: '500 m 또는 2분 미만의 이동은 저장하지 않아요. 걷기만으로는 기록이 시작되지 않아요.',
    },
    {
      question: '이동은 언제 목록에 나오나요?',
      answer:
        '3분 동안 멈춰 있거나 1분 동안 걸으면 이동이 끝나요. 인터넷에 연결되는 대로 점수가 나와요.',
    },
    {
      question: '포인트가 왜 적게 쌓였나요?',
      answer:
        '1 km에 1 P씩, 하루 100 P까지 쌓여요. 여기에 등급 보너스가 붙고, 하루 50 km마다 20 P를 더 드려요.',
    },
    {
      question: '버스를 탔는데 운전으로 기록됐어요',
      answer: '이동을 열고 대중교통을 선택해 주세요. 7일 안에 바꿀 수 있어요.',
    },
    {
      question: '배터리가 많이 닳지 않나요?',
      answer:
        '평소에는 100 m마다 한 번만 위치를 확인하고, 이동 중에만 매초 GPS를 써요. 절전 기능이 기록을 멈출 수 있으니 길모아는 예외로 설정해 주세요.',
    },
  ],
  contact: '문의하기',
  descriptionLabel: '어떤 문제가 있었나요?',
  descriptionPlaceholder: '예: 어제 저녁 6시 퇴근길이 기록되지 않았어요.',
  descriptionRequired: '문의 내용을 입력해 주세요.',
  descriptionTooLong: '내용을 조금 줄여 주세요.',
  diagnostics: '진단 정보',
  diagnosticsHint: '문의와 함께 전송돼요. 위치 정보는 들어 있지 않아요.',
  send: '보내기',
  sent: '문의를 보냈어요. 앱에서 답변드릴게요.',
  myRequests: '문의 내역',
  request: '문의',
  noRequests: '아직 문의가 없어요',
  noRequestsHint: '보낸 문의와 답변을 여기에서 볼 수 있어요.',
  ticketStatuses: { open: '답변 대기', answered: '답변 완료' },
  replyAuthor: '길모아 고객센터',
  awaitingReply: '문의가 접수됐어요',
  awaitingReplyHint: '답변은 이곳과 알림함에서 볼 수 있어요.',
};
