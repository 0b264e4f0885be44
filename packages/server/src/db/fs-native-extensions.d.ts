declare module 'fs-native-extensions' {
  /** Takes an exclusive lock that ends with the descriptor; false if another holds it. */
  export function tryLock(fd: number): boolean;
}
