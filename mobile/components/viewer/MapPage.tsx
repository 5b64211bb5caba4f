// The in-app browser, held to the agency's hosts.
import { isAgencyPage, type ChartDef } from '@chart-viewer/core'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { WebView } from 'react-native-webview'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Skeleton } from '@/components/ui/Skeleton'
import { looksOffline, onReconnect } from '@/lib/api/network'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'

export function MapPage({ chart }: { chart: ChartDef }): ReactNode {
  const { t, language } = useWords()
  const [failure, setFailure] = useState<'mapOffline' | 'mapFailed' | null>(null)
  const fail = (): void => setFailure(looksOffline() ? 'mapOffline' : 'mapFailed')
  useEffect(() => onReconnect(() => setFailure(null)), [])

  if (failure) {
    return (
      <Notice icon="cloud-offline-outline" title={t(`charts.${failure}`)}>
        <Button label={t('common.retry')} icon="refresh" onPress={() => setFailure(null)} />
      </Notice>
    )
  }
  return (
    <WebView
      testID="map-web-view"
      source={{ uri: chart.pages[language] }}
      // Every address must reach the check below: one outside this list would be handed to the system unasked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        const allowed = isAgencyPage(url)
        if (!allowed && isTopFrame !== false) showToast(t('charts.mapLinkBlocked'))
        return allowed
      }}
      setSupportMultipleWindows={false}
      startInLoadingState
      renderLoading={() => <Skeleton style={StyleSheet.absoluteFill} />}
      onError={fail}
      onHttpError={fail}
    />
  )
}
