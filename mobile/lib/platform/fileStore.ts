// What the app asks of a file system. Paths are `folder/name`, relative, since iOS moves the app's folder on update.
export interface FileStore {
  /** Leaves the whole file or none of it. */
  write(path: string, bytes: Uint8Array): Promise<void>
  read(path: string): Promise<Uint8Array>
  exists(path: string): Promise<boolean>
  /** A missing file is not an error. */
  remove(path: string): Promise<void>
  /** The paths of the folder's files. */
  list(folder: string): Promise<string[]>
  /** An address that an image view can load, good until the app closes. */
  uri(path: string): Promise<string>
  /** The same, where it is known without waiting. */
  readyUri(path: string): string | undefined
}
