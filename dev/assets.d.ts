// In a browser bundle, Metro resolves an imported asset to its URL.

declare module '*.ttf' {
  const assetSource: string;
  export default assetSource;
}

declare module '*.wasm' {
  const assetSource: string;
  export default assetSource;
}

declare module '*.jpg' {
  const assetSource: { uri: string };
  export default assetSource;
}
