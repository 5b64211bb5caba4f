// The loadable address of a stored file. It never gives the previous path's address for a new path.
import { useEffect, useState } from 'react'

import { files } from '@/lib/platform/files'

export function useFileUri(path: string, onMissing?: () => void): string | undefined {
  const [resolved, setResolved] = useState<{ path: string; uri: string }>()
  const uri = files.readyUri(path) ?? (resolved?.path === path ? resolved.uri : undefined)
  useEffect(() => {
    if (uri) return
    let wanted = true
    files.uri(path).then(
      (found) => wanted && setResolved({ path, uri: found }),
      () => wanted && onMissing?.(),
    )
    return () => {
      wanted = false
    }
  }, [path, uri, onMissing])
  return uri
}
