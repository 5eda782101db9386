export function toDataUrl(mimeType: string, text: string): string {
  // btoa takes one character per byte, and throws on anything beyond Latin-1.
  const bytes = new TextEncoder().encode(text);
  const binary = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
  return `data:${mimeType};base64,${btoa(binary)}`;
}
