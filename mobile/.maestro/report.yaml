# A drawing is saved with the keyboard open, and listed.
appId: example.weatherchartviewer
---
- runFlow: steps/open-asas.yaml
- tapOn: { id: action-annotate }
- swipe: { start: '30%, 40%', end: '70%, 50%' }
- tapOn: { id: ink-save }
- tapOn: { id: report-title }
- eraseText: 60
- inputText: Cold front
- tapOn: { id: report-save }
- openLink: weatherchartviewer://reports
- takeScreenshot: report-thumbnail
- tapOn: '.*Cold front.*'
- assertVisible: { id: report-image }
- takeScreenshot: report
