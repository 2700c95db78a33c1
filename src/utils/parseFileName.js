/** Returns the RFC 8187 file name of a Content-Disposition header, or undefined if it has none. */
export default function parseFileName(contentDisposition) {
  const encodedName = contentDisposition?.match(
    /filename\*=utf-8''([^;]+)/i,
  )?.[1];
  return encodedName && decodeURIComponent(encodedName);
}
