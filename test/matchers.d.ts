declare namespace jest {
  /** expo-router/testing-library registers this matcher without declaring its type. */
  interface Matchers<R> {
    toHavePathname(expectedPathname: string): R;
  }
}
