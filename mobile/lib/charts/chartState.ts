// Earlier names, until their callers have moved.
export { shownPicturesOf as heldOf } from './chartFacts'
export type { PictureStatus, ShownPictures as Held } from './pictureState'
