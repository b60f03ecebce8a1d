declare module "*.webp" {
  /** The bundler's handle for the image. */
  const asset: number;
  export default asset;
}
