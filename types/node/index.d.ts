// Empty on purpose. The types of papaparse and jszip ask for Node's, which would let `Buffer` and
// `process` pass in src/. tsconfig.json answers them with this file.
