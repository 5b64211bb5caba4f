# A double tap on a locked chart opens the Paywall and buys nothing.
appId: example.weatherchartviewer
---
- runFlow: steps/first-launch.yaml
- tapOn: { id: browse-charts }
- scrollUntilVisible: { element: { id: chart-row-aupq35 } }
- doubleTapOn: { id: chart-row-aupq35, delay: 150 }
- assertVisible: { id: buy-pro_lifetime }
