export const viewer = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
}
