packages:
  - core
  - mobile
  - server
  - stand-ins
  - e2e
  - bench

# Lets every command set itself up on a fresh clone.
verifyDepsBeforeRun: install
# Or it would stop to ask before replacing a node_modules that another tool or version made.
confirmModulesPurge: false

ignoredBuiltDependencies:
  - esbuild
  - sharp
  - unrs-resolver

# FlashList throws if a row reports its size after the list has become shorter, as it can while a search is typed.
patchedDependencies:
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
