packages:
  - core
  - mobile
  - server
  - stand-ins
  - e2e
  - bench

# Lets every command set itself up on a fresh clone.
verifyDepsBeforeRun: install

ignoredBuiltDependencies:
  - esbuild
  - sharp
  - unrs-resolver
