# A new install, with ASAS open in the viewer.
appId: example.weatherchartviewer
---
- runFlow: first-launch.yaml
- tapOn: { id: browse-charts }
- tapOn: { id: chart-row-asas }
- extendedWaitUntil: { visible: { id: chart-image }, timeout: 60000 }
