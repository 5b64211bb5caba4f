// Tells a file that is not there from a read that failed. Only the first is a reason to forget the file.
export class MissingFileError extends Error {
  override readonly name = 'MissingFileError'

  constructor(path: string) {
    super(`There is no file ${path}`)
  }
}

export const isMissingFile = (error: unknown): boolean => error instanceof MissingFileError
