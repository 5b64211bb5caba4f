// The dialog under its former name, until its last importers have moved.
export { Dialog as Sheet } from './Dialog'
