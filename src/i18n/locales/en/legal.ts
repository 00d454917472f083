export const legal = {
  about: 'About Gilmoa',
  aboutText:
    'Gilmoa means “collect the road”. It logs your drives and transit rides by itself, shows how safely and cleanly you travel, and turns every kilometre into points.',
  version: (version: string) => `Version ${version}`,
  licenses: 'Open-source licences',
  licensesHint: 'Gilmoa is built on these projects.',
  terms: {
    title: 'Terms of Service',
    summary: 'What you can expect from Gilmoa, and what we ask of you.',
    sections: [
      {
        heading: 'Your account',
        text: 'You need a Korean mobile number and must be 14 or older. An account is for one person. Keep your sign-in codes to yourself.',
      },
      {
        heading: 'Drive first',
        text: 'Never use Gilmoa while you drive. Scores and CO₂ figures are estimates from GPS. They are no proof of how you drove and no substitute for traffic law.',
      },
      {
        heading: 'Points',
        text: 'Points come from trips, the quiz, the community, invites and events. They are not money and cannot be sold or transferred. When a trip, post or comment is deleted or hidden, its points are taken back, but your balance never goes below zero.',
      },
      {
        heading: 'Coupons and products',
        text: 'Partners honour coupons under the conditions shown with each item. An issued code cannot be exchanged back. If we cannot issue a code within 24 hours, your points are refunded.',
      },
      {
        heading: 'Fair use',
        text: 'Do not fake trips, automate the quiz or create accounts to collect invite bonuses. Trips with impossible data earn nothing.',
      },
      {
        heading: 'Community',
        text: "You keep the rights to what you post and allow us to show it in Gilmoa. Abuse, hate, spam, sexual content and other people's personal details are not allowed. We hide content that breaks these rules, and you can report it or block its author.",
      },
      {
        heading: 'Leaving',
        text: 'You can delete your account in My at any time. Your points and unused coupons end with it. For questions, use Contact support in My.',
      },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    summary: 'Your routes are shown only to you. Gilmoa has no ads and no analytics.',
    sections: [
      {
        heading: 'What we store',
        text: 'Your phone number and nickname, your trips, scores, last parking spot and points, your coupons and quiz entries, your posts, likes, reports and blocks, and your messages to support with their diagnostics. Notifications are kept for 90 days.',
      },
      {
        heading: 'Location and activity',
        text: 'With your permission, your phone uses location and physical activity in the background to notice trips. Only finished trips are uploaded: position, time, speed and accuracy, and whether you were mostly cycling. You can pause tracking in My or withdraw the permission in Settings.',
      },
      {
        heading: 'Routes are kept apart',
        text: 'Routes are stored separately from your profile, under a trip id, without your phone number or nickname. Your account is linked to that id so that you can see your own trips.',
      },
      {
        heading: 'Traffic statistics',
        text: 'To help improve traffic, we work out average car speeds per area and hour of the week. We leave out the first and last 500 m of each trip, keep a figure only where at least 5 people contributed, and store it without any user or trip id.',
      },
      {
        heading: 'What others see',
        text: "Other members see your nickname, posts and comments, never your phone number. Location and camera details are removed from photos. Anyone who is given a photo's link can open it until the post is deleted or hidden. A friend whose invite code you used sees your nickname.",
      },
      {
        heading: 'Who else is involved',
        text: 'An SMS gateway receives your number to deliver sign-in codes. Apple or Google supplies the map, so it learns which area you are viewing.',
      },
      {
        heading: 'Deleting your data',
        text: 'Deleting a trip removes its route; its times, distance and base points stay, so that it is not paid twice. Deleting your account removes your profile, trips, routes, parking spot, points, posts, comments, photos, support requests and sessions. Only a keyed hash of your phone number stays, so that one number cannot earn the invite bonus twice.',
      },
    ],
  },
};
