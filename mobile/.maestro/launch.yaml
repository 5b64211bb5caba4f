# The app starts, and a pin outlives it.
appId: example.weatherchartviewer
---
- runFlow: steps/open-asas.yaml
- tapOn: { id: action-pin }
- stopApp
- launchApp
- assertVisible: { id: pin-tile-asas }
- takeScreenshot: home-upright
- setOrientation: LANDSCAPE_LEFT
- takeScreenshot: home-on-its-side
- setOrientation: PORTRAIT
