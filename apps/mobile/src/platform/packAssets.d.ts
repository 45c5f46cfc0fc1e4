declare module '@tableside/content/packs/*.db' {
  /** The file's id in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}
