declare module '*.ttf' {
  /** Only the web entry imports fonts, where an asset is its URL. */
  const url: string;
  export default url;
}
