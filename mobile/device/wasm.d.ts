declare module '*.wasm' {
  /** Metro's reference to the file, for `Asset.fromModule`. */
  const asset: string;
  export default asset;
}
