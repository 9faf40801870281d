const TABLE_RECORDS_START = 12;
const TABLE_RECORD_BYTES = 16;
const WHOLE_FILE_CHECKSUM = 0xb1b0afba;

const utf16 = (text: string) => Buffer.from(text, 'utf16le').swap16();

function checksum(bytes: Buffer): number {
  let sum = 0;
  for (let at = 0; at < bytes.length; at += 4) sum = (sum + bytes.readUInt32BE(at)) >>> 0;
  return sum;
}

function tableOf(font: Buffer, tag: string) {
  const record = font
    .subarray(font.indexOf(tag, TABLE_RECORDS_START))
    .subarray(0, TABLE_RECORD_BYTES);
  const start = record.readUInt32BE(8);
  const paddedLength = Math.ceil(record.readUInt32BE(12) / 4) * 4;
  return { record, bytes: font.subarray(start, start + paddedLength) };
}

/**
 * Gives a cut a name of its own, in place. iOS knows a font by the name inside it, and would take
 * every cut for the first one loaded.
 */
export function renameFace(font: Buffer, number: number): void {
  const suffix = String(number).padStart(2, '0');
  const sameLength = { NotoSansSC: `RunutCut${suffix}`, 'Noto Sans SC': `Runut Cut ${suffix}` };
  const { record, bytes } = tableOf(font, 'name');
  for (const [from, to] of Object.entries(sameLength)) {
    while (bytes.includes(utf16(from))) utf16(to).copy(bytes, bytes.indexOf(utf16(from)));
  }
  record.writeUInt32BE(checksum(bytes), 4);

  const adjustment = tableOf(font, 'head').bytes.subarray(8, 12).fill(0);
  adjustment.writeUInt32BE((WHOLE_FILE_CHECKSUM - checksum(font)) >>> 0);
}
