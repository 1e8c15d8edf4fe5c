packages:
  - apps/*
  - packages/*
nodeLinker: hoisted
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - unrs-resolver
# The root names the contract by path, which npm understands when it installs Larder from git.
overrides:
  "@larder/contract": "workspace:*"
