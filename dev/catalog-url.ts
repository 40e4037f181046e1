/** The development server listens on the bundle's host, on the port after the bundle's. */
export function getCatalogUrl(bundleHost: string): string {
  const { hostname, port } = new URL(`http://${bundleHost}`);
  return process.env.EXPO_PUBLIC_CATALOG_URL ?? `http://${hostname}:${Number(port) + 1}`;
}
