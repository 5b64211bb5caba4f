// A browser flattens on a canvas, and needs no stage.
export const CaptureStage = (): null => null
