// In a web bundle, Metro resolves an asset import to the asset's URL.

declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.ttf' {
  const url: string;
  export default url;
}
