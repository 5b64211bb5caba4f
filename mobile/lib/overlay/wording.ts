// A layer's name.
import type { ChartDef } from '@chart-viewer/core'

import type { Words } from '@/lib/i18n/language'

/** Of a sheet with two levels, the layer is the upper one. */
export const layerWords = ({ overlayRole, levels, leadHours, code }: ChartDef, { t }: Words): string =>
  overlayRole === 'upper'
    ? t('overlay.upperLayer', { level: Math.min(...levels.map(Number)), code })
    : t('overlay.forecastLayer', { hours: leadHours[0] })
