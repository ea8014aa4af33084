// UNBUILT
export type Adapters = object;
