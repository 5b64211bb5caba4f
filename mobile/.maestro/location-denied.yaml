# Without permission, the weather screen explains and links to Settings.
appId: example.weatherchartviewer
---
- runFlow: steps/first-launch.yaml
- launchApp: { permissions: { all: deny } }
- tapOn: { id: weather-card }
- assertVisible: { id: weather-settings }
