const LOCATION_TEXT = {
  headline: 'Your location',
  accent: 'logs your trips',
  disclosure:
    'Gilmoa collects location data to log your trips, score your driving and save where you parked, even when the app is closed or not in use. Routes are stored apart from your name and number.',
};
const ALWAYS_TEXT = {
  headline: 'Log every trip,',
  accent: 'even with the app closed',
  disclosure:
    'Gilmoa collects location data in the background to start and end trips while your phone stays in your pocket. Without it, no trips are logged. You can pause tracking in My at any time.',
};
const MOTION_TEXT = {
  headline: 'Tell riding',
  accent: 'from walking',
  disclosure:
    'Gilmoa reads your physical activity to notice when a ride starts and when you walk away. Without it, GPS still logs trips, but may miss short ones.',
};

// Each instruction quotes the labels of that platform's prompt or Settings page. App Review rejects
// text before a prompt that offers a reward or tells the user what to answer.
export const permissions = {
  steps: {
    locationServiceSettings: {
      headline: 'Location is off',
      accent: 'on this phone',
      disclosure: "Gilmoa can't log trips until the phone's location switch is back on.",
      instruction: {
        ios: 'In Settings, open Privacy & Security and turn on Location Services.',
        android: 'In Settings, turn on “Use location”.',
      },
      action: 'Open Settings',
    },
    locationPrompt: {
      ...LOCATION_TEXT,
      instruction: {
        ios: 'Your iPhone asks next. Trips need precise location.',
        android: 'Next, choose “Precise” and “While using the app”.',
      },
      action: 'Continue',
    },
    locationSettings: {
      ...LOCATION_TEXT,
      instruction: {
        ios: 'In Settings, tap Location and choose “Always”.',
        android: 'In Settings, tap Permissions, then Location, and choose “Allow all the time”.',
      },
      action: 'Open Settings',
    },
    precisionSettings: {
      headline: 'Trips need',
      accent: 'precise location',
      disclosure:
        "An approximate location can be kilometres off, so Gilmoa can't measure distance and speed or find your parked car with it.",
      instruction: {
        ios: 'In Settings, tap Location and turn on “Precise Location”.',
        android: 'In Settings, tap Permissions, then Location, and turn on “Use precise location”.',
      },
      action: 'Open Settings',
    },
    alwaysPrompt: {
      ...ALWAYS_TEXT,
      instruction: {
        ios: 'Your iPhone asks next. Background location is called “Always” there.',
        android: 'Next, choose “Allow all the time”, then come back.',
      },
      action: 'Continue',
    },
    alwaysSettings: {
      ...ALWAYS_TEXT,
      instruction: {
        ios: 'In Settings, tap Location and choose “Always”.',
        android: 'In Settings, tap Permissions, then Location, and choose “Allow all the time”.',
      },
      action: 'Open Settings',
    },
    motionPrompt: {
      ...MOTION_TEXT,
      instruction: {
        ios: 'Your iPhone asks next. Physical activity is called “Motion & Fitness” there.',
        android: 'Next, allow Physical activity.',
      },
      action: 'Continue',
    },
    motionSettings: {
      ...MOTION_TEXT,
      instruction: {
        ios: 'In Settings, turn on “Motion & Fitness”.',
        android: 'In Settings, tap Permissions and allow “Physical activity”.',
      },
      action: 'Open Settings',
    },
    complete: {
      headline: "You're all set.",
      accent: 'Just go.',
      disclosure: 'Drive or ride as usual. Your trip and its points appear soon after you arrive.',
      instruction: null,
      action: 'Done',
    },
  },
  checklist: {
    location: { title: 'Precise location', purpose: 'Distance, speed and parking spot' },
    always: { title: 'Background location', purpose: 'Trips log without tapping' },
    motion: { title: 'Physical activity', purpose: 'Knows when a trip ends' },
  },
  needed: 'Needed',
  allowed: (title: string) => `${title}: allowed`,
  notAllowed: (title: string) => `${title}: not allowed`,
  notifications: {
    title: 'Notifications',
    purpose: 'Optional. For the quiz reminder and tracking alerts.',
    action: 'Turn on',
  },
  notNow: 'Not now',
  banner: {
    paused: { title: 'Tracking off', message: 'You paused trip tracking.', action: 'Resume' },
    locationService: {
      title: 'Tracking off',
      message: "Turn on your phone's location to log trips.",
      action: 'Fix',
    },
    precision: {
      title: 'Tracking off',
      message: 'Allow precise location to log trips.',
      action: 'Fix',
    },
    location: {
      title: 'Tracking off',
      message: 'Allow location “Always” to log trips.',
      action: 'Fix',
    },
    storage: {
      title: "Trips can't be saved",
      message: 'Your phone may be full. Free up some space.',
      action: 'Retry',
    },
    motion: {
      title: 'Tracking off for motion',
      message: 'GPS still records your trips, but may miss short ones.',
      action: 'Fix',
    },
  },
  serviceNotification: {
    title: 'Gilmoa is logging your trips',
    body: 'Trips start and end by themselves. Pause any time in My.',
  },
  restartNotification: {
    channelName: 'Tracking alerts',
    title: 'Open Gilmoa to keep logging trips',
    body: 'Your phone stopped background tracking. Tap to turn it back on.',
  },
};
