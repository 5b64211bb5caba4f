// The icon of each family.
import type { Family } from '@chart-viewer/core'

import type { IconName } from '@/components/ui/Icon'

export const FAMILY_ICONS: Record<Family, IconName> = {
  surface: 'earth',
  upper: 'layers',
  wave: 'boat',
  numerical: 'analytics',
  outlook: 'calendar',
  aviation: 'airplane',
  disaster: 'thunderstorm',
  external: 'map',
}
