export const trips = {
  report: 'Report',
  empty: "No trips yet — start moving and we'll log it.",
  troubleshoot: 'Trips not showing up?',
  safety: 'Safety',
  eco: 'Eco',
  notCounted: 'Not counted',
  pending: {
    uploading: 'Uploading…',
    refused: 'Not sent',
    savedOnPhone: 'Saved on phone',
    uploadingTitle: 'This trip is safe on your phone',
    uploadingHint:
      "It uploads by itself as soon as you're online. Its score and points appear right after.",
    refusedTitle: "This trip couldn't be uploaded",
    discard: 'Discard trip',
    discardHint: 'Discarding removes its route from this phone for good. It earns no points.',
  },
  rejections: {
    impossibleSpeed: {
      title: 'Over 200 km/h',
      message:
        "Your phone reported a speed above 200 km/h, from a GPS error or a high-speed train, so we couldn't score this trip.",
    },
    locationJump: {
      title: 'GPS jumped',
      message:
        "Your location jumped more than 1 km faster than a vehicle can travel, so we couldn't score this trip.",
    },
    inFuture: {
      title: 'Wrong clock',
      message: "This trip ends in the future. Set your phone's date and time to automatic.",
    },
    beforeAccount: {
      title: 'Before sign-up',
      message:
        "This trip is dated before you joined. Check that your phone's date and time are right.",
    },
    tooShort: {
      title: 'Too short',
      message: 'A trip counts once it covers at least 0.5 km and lasts 2 minutes.',
    },
    duplicate: {
      title: 'Duplicate',
      message:
        'Another of your trips already covered this time, perhaps from a second phone. It counts only once.',
    },
  },
  detailTitle: 'Trip',
  notFound: 'This trip is no longer here',
  notFoundHint: 'It may have been deleted.',
  startMarker: 'Start of the trip',
  endMarker: 'End of the trip',
  pointsEarned: (points: string) => `${points} earned`,
  mode: {
    label: 'How you travelled',
    editableUntil: (date: string) => `Not right? You can change it until ${date}.`,
    lockedSince: (date: string) => `The time to change this ended on ${date}.`,
  },
  stats: {
    time: 'Time',
    average: 'Average',
    top: 'Top',
    co2: 'CO₂',
    savedCo2: (mass: string) => `You saved ${mass} of CO₂ by not driving.`,
    addedCo2: (mass: string) => `Harsh driving added ${mass} of CO₂.`,
    noAddedCo2: 'Smooth driving added no extra CO₂.',
  },
  speedChart: {
    title: 'Speed',
    summary: (average: string, top: string) => `Speed chart: average ${average}, top ${top}`,
  },
  gap: {
    title: 'Part of the way had no signal',
    message: 'The dotted stretches still count, as straight lines.',
  },
  overlap: {
    title: 'Partly counted already',
    message: (distance: string) => `${distance} of this route belongs to another of your trips.`,
  },
  eventTypes: {
    suddenStart: 'Sudden start',
    hardAccel: 'Hard acceleration',
    hardBrake: 'Hard braking',
    speeding: 'Speeding',
  },
  eventList: {
    title: 'Driving events',
    penaltyHeading: 'Safety score',
    speedingPeak: (speed: string) => `1 min, up to ${speed}`,
    showAll: (count: number) => `Show all ${count}`,
    noneTitle: 'A smooth drive',
    noneHint: 'No sudden starts, hard acceleration, hard braking or speeding.',
  },
  points: {
    title: 'How the points add up',
    base: 'Base points',
    baseHint: (distance: string) => `1 P per km for ${distance}`,
    cappedBaseHint: (cap: string) => `You reached the daily limit of ${cap}`,
    gradeBonus: (grade: string) => `Grade ${grade} bonus`,
    gradeBonusHint: (percent: number) => `${percent}% of the base points`,
    noGradeBonusHint: 'Grades A to C earn a bonus',
    distanceBonus: 'Distance bonus',
    distanceBonusHint: (stepKm: number) => `For every ${stepKm} km in a day`,
  },
  deletion: {
    action: 'Delete trip',
    title: 'Delete this trip?',
    warning: "Its route is deleted for good. This can't be undone.",
    pointsWarning: (points: string) =>
      `Its route and scores are deleted, and the ${points} it earned are taken back. This can't be undone.`,
    done: 'Trip deleted',
  },
  parking: {
    title: 'Parking',
    lastParking: 'Last parking',
    noneYet: 'None yet',
    savedAfterDrive: 'Saved as you park',
    empty: 'No parking spot yet',
    emptyHint: 'When a drive ends, we drop a pin where you parked.',
    pin: 'Your parked car',
    unconfirmed: 'Unconfirmed',
    unconfirmedPin: 'End of your latest trip, unconfirmed',
    unconfirmedHint:
      "Your latest trip ended here but hasn't uploaded yet. If you were driving, this is where your car is.",
    directions: 'Directions',
    unconfirmedDirections: 'Directions to the unconfirmed spot',
    noMapsApp: "We couldn't open a maps app. Install one, then try again.",
    viewTrip: 'View the trip',
  },
};
