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
