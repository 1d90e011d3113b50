/// <reference types="expo/types" />

declare module '*.woff2' {
  const uri: string;
  export default uri;
}
