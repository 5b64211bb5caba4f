export { issueOf, useLatest, type Latest } from './issues'
