export const home = {
  greeting: (nickname: string) => `Hi, ${nickname}`,
  ready: 'Ready to track',
  recording: 'Recording',
  tripInProgress: 'Trip in progress',
  tripEndsByItself: 'It ends by itself when you arrive.',
  elapsedTime: 'Time',
  todaysPoints: "Today's points",
  balance: (points: string) => `Balance ${points}`,
  nextBonus: (distance: string, points: string) => `${distance} more today for a ${points} bonus`,
  capProgress: (points: number, cap: string) => `${points} of ${cap} daily base points`,
  capReached: (cap: string) => `You reached today's ${cap} of base points`,
};
