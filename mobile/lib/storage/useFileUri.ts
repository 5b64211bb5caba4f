// The loadable address of a stored file. It never gives the previous path's address for a new path.
import { useEffect, useState } from 'react'

import { files } from '@/lib/platform/files'
import { isMissingFile } from '@/lib/platform/missingFile'

const RETRY_AFTER = 1000

interface FileUri {
  uri?: string
  /** The last read failed though the file may well be there. It is tried again every second. */
  isUnreadable: boolean
}

/** `onMissing` is called only if the file is certainly not there. */
export function useFileUri(path: string, onMissing?: () => void): FileUri {
  const [last, setLast] = useState<FileUri & { path: string }>()
  const own = last?.path === path ? last : undefined
  const uri = files.readyUri(path) ?? own?.uri
  useEffect(() => {
    if (uri) return
    let isWanted = true
    let timer: ReturnType<typeof setTimeout> | undefined
    function read(): void {
      files.uri(path).then(
        (found) => isWanted && setLast({ path, uri: found, isUnreadable: false }),
        (error: unknown) => {
          if (!isWanted) return
          setLast({ path, isUnreadable: !isMissingFile(error) })
          if (isMissingFile(error)) onMissing?.()
          else timer = setTimeout(read, RETRY_AFTER)
        },
      )
    }
    read()
    return () => {
      isWanted = false
      clearTimeout(timer)
    }
  }, [path, uri, onMissing])
  return { uri, isUnreadable: !uri && own?.isUnreadable === true }
}
