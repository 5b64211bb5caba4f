// The part of the sync engine that only a round needs.
export { syncRound } from '@chart-viewer/core/syncEngine/round'
export { restoreFiles } from '@chart-viewer/core/syncEngine/transfer'
