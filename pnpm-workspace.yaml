packages:
  - apps/*
  - packages/*
nodeLinker: hoisted
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - unrs-resolver
