// The failure of a browser that scrambles what is read from a canvas.
export class CanvasBlockedError extends Error {
  override readonly name = 'CanvasBlockedError'

  constructor() {
    super('The browser does not let the app read a canvas')
  }
}
