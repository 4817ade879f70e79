// Metro turns an imported asset into its number in the asset registry.

declare module '*.webp' {
  const asset: number;
  export default asset;
}
