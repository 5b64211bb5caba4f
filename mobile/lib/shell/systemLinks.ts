// Links that the phone's system hands to the app.

/** The router drops the fragment of a link in the app's own scheme, and a set travels there. A bare path keeps it. */
export const redirectSystemPath = ({ path }: { path: string }): string =>
  path.replace(/^(?!https?:)\w+:\/+(?=set[?#])/, '/')
