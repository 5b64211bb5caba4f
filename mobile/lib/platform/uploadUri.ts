// The address from which a phone's networking can send a stored file by itself.
import { files } from './files'

export const uploadUri = (path: string): string | undefined => files.readyUri(path)
