// Earlier names, until their callers have moved.
export { refreshPins, refreshPinsIfStale } from './saving'
