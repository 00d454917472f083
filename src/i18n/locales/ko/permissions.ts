import type { Locale } from '../en';

const LOCATION_TEXT = {
  headline: '위치 정보로',
  accent: '이동을 기록해요',
  disclosure:
    '길모아는 이동 기록, 운전 점수 계산, 주차 위치 저장을 위해 앱이 닫혀 있거나 사용 중이 아닐 때도 위치 데이터를 수집해요. 경로는 이름, 전화번호와 분리해 보관해요.',
};
const ALWAYS_TEXT = {
  headline: '앱을 닫아 두어도',
  accent: '빠짐없이 기록해요',
  disclosure:
    '휴대폰을 꺼내지 않아도 이동의 시작과 끝을 알 수 있도록 백그라운드에서 위치 데이터를 수집해요. 허용하지 않으면 이동이 기록되지 않아요. 마이에서 언제든 일시정지할 수 있어요.',
};
const MOTION_TEXT = {
  headline: '타고 있는지',
  accent: '걷고 있는지 구분해요',
  disclosure:
    '차에 탄 때와 내려서 걷는 때를 알기 위해 신체 활동 정보를 사용해요. 허용하지 않아도 GPS로 기록하지만 짧은 이동은 놓칠 수 있어요.',
};

export const permissions: Locale['permissions'] = {
  steps: {
    locationServiceSettings: {
      headline: '휴대폰의',
      accent: '위치 기능이 꺼져 있어요',
      disclosure: '위치 기능을 다시 켤 때까지 이동을 기록할 수 없어요.',
      instruction: {
        ios: '설정의 ‘개인정보 보호 및 보안’에서 ‘위치 서비스’를 켜 주세요.',
        android: '설정에서 ‘위치 사용’을 켜 주세요.',
      },
      action: '설정 열기',
    },
    locationPrompt: {
      ...LOCATION_TEXT,
      instruction: {
        ios: '다음 화면에서 권한을 물어봐요. 기록에는 정확한 위치가 필요해요.',
        android: '‘정확한 위치’와 ‘앱 사용 중에만 허용’을 선택해 주세요.',
      },
      action: '계속',
    },
    locationSettings: {
      ...LOCATION_TEXT,
      instruction: {
        ios: '설정의 ‘위치’에서 ‘항상’을 선택해 주세요.',
        android: '설정의 권한 > 위치에서 ‘항상 허용’을 선택해 주세요.',
      },
      action: '설정 열기',
    },
    precisionSettings: {
      headline: '이동을 기록하려면',
      accent: '정확한 위치가 필요해요',
      disclosure:
        '대략적인 위치는 수 km까지 차이가 나서 거리와 속도를 재거나 주차한 곳을 찾을 수 없어요.',
      instruction: {
        ios: '설정의 ‘위치’에서 ‘정확한 위치’를 켜 주세요.',
        android: '설정의 권한 > 위치에서 ‘정확한 위치 사용’을 켜 주세요.',
      },
      action: '설정 열기',
    },
    alwaysPrompt: {
      ...ALWAYS_TEXT,
      instruction: {
        ios: '다음 화면에서 권한을 물어봐요. 백그라운드 위치는 ‘항상’이에요.',
        android: '다음 화면에서 ‘항상 허용’을 선택하고 돌아와 주세요.',
      },
      action: '계속',
    },
    alwaysSettings: {
      ...ALWAYS_TEXT,
      instruction: {
        ios: '설정의 ‘위치’에서 ‘항상’을 선택해 주세요.',
        android: '설정의 권한 > 위치에서 ‘항상 허용’을 선택해 주세요.',
      },
      action: '설정 열기',
    },
    motionPrompt: {
      ...MOTION_TEXT,
      instruction: {
        ios: '다음 화면에서 ‘동작 및 피트니스’ 권한을 물어봐요.',
        android: '다음 화면에서 ‘신체 활동’을 허용해 주세요.',
      },
      action: '계속',
    },
    motionSettings: {
      ...MOTION_TEXT,
      instruction: {
        ios: '설정에서 ‘동작 및 피트니스’를 켜 주세요.',
        android: '설정의 권한에서 ‘신체 활동’을 허용해 주세요.',
      },
      action: '설정 열기',
    },
    complete: {
      headline: '준비가 끝났어요.',
      accent: '이제 출발하세요.',
      disclosure: '평소처럼 운전하거나 대중교통을 타세요. 도착하면 곧 이동과 포인트가 나타나요.',
      instruction: null,
      action: '완료',
    },
  },
  checklist: {
    location: { title: '정확한 위치', purpose: '거리, 속도, 주차 위치' },
    always: { title: '백그라운드 위치', purpose: '누르지 않아도 자동 기록' },
    motion: { title: '신체 활동', purpose: '이동이 끝난 때 감지' },
  },
  needed: '필요',
  allowed: (title) => `${title}: 허용됨`,
  notAllowed: (title) => `${title}: 허용 안 됨`,
  notifications: {
    title: '알림 (선택)',
    purpose: '퀴즈 알림과 기록 중단 안내에 필요해요.',
    action: '켜기',
  },
  notNow: '나중에',
  banner: {
    paused: { title: '기록 꺼짐', message: '이동 기록을 일시정지했어요.', action: '다시 켜기' },
    locationService: {
      title: '기록 꺼짐',
      message: '휴대폰의 위치 기능을 켜 주세요.',
      action: '해결',
    },
    precision: { title: '기록 꺼짐', message: '정확한 위치를 허용해 주세요.', action: '해결' },
    location: { title: '기록 꺼짐', message: '위치를 ‘항상’ 허용해 주세요.', action: '해결' },
    storage: {
      title: '이동을 저장할 수 없어요',
      message: '휴대폰의 저장 공간을 확보해 주세요.',
      action: '다시 시도',
    },
    motion: {
      title: '신체 활동 꺼짐',
      message: 'GPS로 계속 기록하지만 짧은 이동은 놓칠 수 있어요.',
      action: '해결',
    },
  },
  serviceNotification: {
    title: '길모아가 이동을 기록하고 있어요',
    body: '이동은 자동으로 시작하고 끝나요. 마이에서 언제든 멈출 수 있어요.',
  },
  restartNotification: {
    channelName: '기록 상태 알림',
    title: '이동을 계속 기록하려면 길모아를 열어 주세요',
    body: '백그라운드 기록이 멈췄어요. 눌러서 다시 켜 주세요.',
  },
};
