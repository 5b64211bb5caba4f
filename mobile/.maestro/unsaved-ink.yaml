# Back with unsaved ink asks, and the screen still answers afterwards.
appId: example.weatherchartviewer
---
- runFlow: steps/open-asas.yaml
- tapOn: { id: action-annotate }
- swipe: { start: '30%, 40%', end: '70%, 50%' }
- tapOn: { id: ink-back }
- tapOn: { id: confirm-no }
- tapOn: { id: ink-save }
- assertVisible: { id: report-title }
