// The lock that a page holds while it brings charts, and that the service worker waits for.
export const LINK_LOCK = 'link'
