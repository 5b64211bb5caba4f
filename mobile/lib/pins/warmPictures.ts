// The launch's old name for preparing the tiles.
export { prepareTiles as warmFirstTiles } from './tilePictures'
