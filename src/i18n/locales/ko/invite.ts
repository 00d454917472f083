import type { Locale } from '../en';

export const invite: Locale['invite'] = {
  title: '친구 초대',
  headline: (points) => `친구도 나도 ${points}`,
  explanation: '친구가 가입할 때 이 코드를 입력하면 두 사람에게 바로 적립돼요.',
  yourCode: '내 초대 코드',
  copyCode: '초대 코드 복사',
  codeCopied: '초대 코드를 복사했어요',
  share: '초대장 보내기',
  shareMessage: (code, points, link) =>
    `운전도 대중교통도 포인트가 되는 길모아! 가입할 때 초대 코드를 입력하면 둘 다 ${points}를 받아요.\n초대 코드: ${code}\n${link}`,
  rule: '처음 가입하는 번호에만 지급돼요.',
  friendsTitle: '가입한 친구',
  friendSummary: (count, points) => `${count}명 · ${points}`,
  joinedOn: (date) => `${date} 가입`,
  noBonus: '보너스 없음',
  emptyTitle: '아직 가입한 친구가 없어요',
  emptyMessage: '내 코드로 가입한 친구가 여기에 표시돼요.',
  result: {
    paid: (points) => `환영해요! 친구와 함께 ${points}씩 받았어요.`,
    phoneUsedBefore: '가입한 적이 있는 번호라서 초대 보너스는 지급되지 않아요.',
    existingAccount: '다시 만나 반가워요. 초대 코드는 처음 가입할 때만 쓸 수 있어요.',
  },
  join: {
    title: '친구가 초대했어요',
    message: '이 코드로 가입하면 친구와 함께 1,000 P씩 받아요. 코드는 자동으로 입력돼요.',
    codeLabel: '초대 코드',
    accept: '초대 받고 가입하기',
    memberTitle: '이미 길모아 회원이에요',
    memberMessage: '초대 코드는 가입할 때만 쓸 수 있어요. 내 코드로 친구를 초대해 보세요.',
  },
};
