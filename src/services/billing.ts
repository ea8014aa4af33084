// UNBUILT
export type Billing = object;
