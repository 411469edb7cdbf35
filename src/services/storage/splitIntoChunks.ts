function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Never splits a surrogate pair, because native storage replaces a lone half when it encodes. */
export function splitIntoChunks(text: string, maxChunkLength: number): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const limitIndex = startIndex + maxChunkLength;
    const endIndex = isHighSurrogate(text.charCodeAt(limitIndex - 1)) ? limitIndex - 1 : limitIndex;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
