export const weather = {
  readAt: 'Observed {{time}}',
  distance: 'About {{km}} km from you',
  noForecast: 'Not available just now',
  refresh: 'Refresh the weather',
  today: "Today's forecast",
  temperature: 'Temperature',
  wind: 'Wind',
  precipitation: 'Precip. chance',
  calm: 'Calm',
  from: 'From {{point}}',
  compass: 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW',
  credit: 'Source: Japan Meteorological Agency website (https://www.jma.go.jp/bosai/), translated and edited.',
  privacy: 'Your position never leaves this device. It only picks the nearest weather station.',
  unavailable: 'Weather unavailable',
  cause: {
    offline: 'The server cannot be reached. Check your connection.',
    server: 'Our server did not answer. Try again shortly.',
    source: 'The agency has no current reading or forecast to give. Try again shortly.',
    noPosition: 'This device could not find its position. Check that location services are on.',
  },
  outside: {
    title: 'The summary covers Japan only',
    message: "You are more than 100 km from the agency's nearest station.",
  },
  denied: {
    title: 'Location is not allowed',
    message:
      'The summary needs your approximate location to pick the nearest weather station. You can allow it in Settings. Charts work without it.',
    settings: 'Open Settings',
    stepsTitle: 'Allow location',
    steps:
      "In a browser, open the site settings beside the address bar and allow Location. On a phone, find this app in the system's Settings. Then choose Retry.",
  },
}
