packages:
  - apps/*
  - services/*
  - packages/*
  - e2e
  - bench

# Metro and Expo's autolinking expect a flat node_modules.
nodeLinker: hoisted

onlyBuiltDependencies:
  - esbuild
  - sharp

# One copy of each, or hooks and native modules break.
overrides:
  react: 19.2.3
  react-dom: 19.2.3
  react-native: 0.86.3
