# A new install, past the disclaimer.
appId: example.weatherchartviewer
---
- launchApp: { clearState: true, permissions: { all: unset } }
- tapOn: { id: disclaimer-accept }
- assertVisible: { id: home-empty }
