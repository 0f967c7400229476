/** Switches for simulated failures. They are read on every call, so they can change at run time. */
export interface Failures {
  failOpen: boolean;
  failReads: boolean;
  failWrites: boolean;
  failShare: boolean;
  failRender: boolean;
  stallReads: boolean;
}

export function throwIfEnabled(failures: Failures, name: keyof Failures): void {
  if (failures[name]) throw new Error(`Simulated failure: ${name} is enabled.`);
}
