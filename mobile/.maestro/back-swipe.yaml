# A drag to the right, away from the edge, does not end a trial.
appId: example.weatherchartviewer
---
- runFlow: steps/open-asas.yaml
- tapOn: { id: action-overlay }
- extendedWaitUntil: { visible: { id: overlay-opacity }, timeout: 60000 }
- swipe: { start: '30%, 45%', end: '95%, 45%' }
- swipe: { from: { id: overlay-opacity }, direction: RIGHT }
- assertVisible: { id: overlay-opacity }
