# A pin that was never opened opens in airplane mode, which Maestro can set on Android only.
appId: example.weatherchartviewer
tags: [android]
---
- runFlow: steps/first-launch.yaml
- tapOn: { id: browse-charts }
- tapOn: { id: pin-toggle-asas }
- tapOn: { id: tab-home }
- extendedWaitUntil: { visible: '.*1 of 1 saved.*', timeout: 60000 }
- setAirplaneMode: enabled
- stopApp
- launchApp
- tapOn: { id: pin-tile-asas }
- assertVisible: { id: chart-image }
- assertVisible: { id: chart-cached }
- setAirplaneMode: disabled
