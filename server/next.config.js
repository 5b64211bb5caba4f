// Next.js serves only /api. The launcher serves the web app, so that rebuilding one leaves the other alone.
export default {
  poweredByHeader: false,
  // `pnpm types` checks the source already.
  typescript: { ignoreBuildErrors: true },
}
