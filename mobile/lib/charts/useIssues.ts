export { ensureListedSheet } from './issues'
