declare module "fs-native-extensions" {
  /** Takes the exclusive lock on an open file, or gives false if another holds it. */
  export function tryLock(descriptor: number): boolean;
}
