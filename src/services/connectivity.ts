// UNBUILT
export type Connectivity = object;
