// Rewrites docs/charts.md.
import { writeFileSync } from 'node:fs'

import { chartDocs } from '../server/src/lib/sources/chart-docs'

writeFileSync(new URL('../docs/charts.md', import.meta.url), chartDocs())
