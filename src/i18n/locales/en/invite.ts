export const invite = {
  title: 'Invite a friend',
  headline: (points: string) => `You both get ${points}`,
  explanation: 'Your friend enters this code when they sign up, and the points arrive right away.',
  yourCode: 'Your invite code',
  copyCode: 'Copy invite code',
  codeCopied: 'Invite code copied',
  share: 'Share invite',
  shareMessage: (code: string, points: string, link: string) =>
    `Gilmoa turns every drive and ride into points. Sign up with my invite code ${code} and we both get ${points}.\n${link}`,
  rule: 'Only for numbers that are new to Gilmoa.',
  friendsTitle: 'Friends who joined',
  friendSummary: (count: number, points: string) =>
    `${count} ${count === 1 ? 'friend' : 'friends'} · ${points}`,
  joinedOn: (date: string) => `Joined ${date}`,
  noBonus: 'No bonus',
  emptyTitle: 'No friends have joined yet',
  emptyMessage: 'Share your code and they will show up here.',
  result: {
    paid: (points: string) => `Welcome! You and your friend each got ${points}.`,
    phoneUsedBefore: 'This number has had an account before, so there is no invite bonus.',
    existingAccount: 'Welcome back. Invite codes are for new members, so it was not applied.',
  },
  join: {
    title: 'A friend invited you',
    message: 'Sign up with this code and you each get 1,000 P. We will fill it in for you.',
    codeLabel: 'Invite code',
    accept: 'Accept and sign up',
    memberTitle: "You're already a member",
    memberMessage: 'Invite codes work only at sign-up. Share your own to earn the bonus.',
  },
};
