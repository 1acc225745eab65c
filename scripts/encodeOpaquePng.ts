import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const RGB_COLOR_TYPE = 2;

interface RgbaImage {
  width: number;
  height: number;
  pixels: Buffer;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Encodes without the alpha channel, which App Store Connect refuses in an icon and resvg always writes. */
export function encodeOpaquePng({ width, height, pixels }: RgbaImage): Buffer {
  // Each row starts with its filter type; 0 is none.
  const rowLength = 1 + width * 3;
  const rows = Buffer.alloc(height * rowLength);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceIndex = (y * width + x) * 4;
      pixels.copy(rows, y * rowLength + 1 + x * 3, sourceIndex, sourceIndex + 3);
    }
  }
  const header = [encodeUint32(width), encodeUint32(height), Buffer.from([BIT_DEPTH, RGB_COLOR_TYPE, 0, 0, 0])];
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat(header)),
    encodeChunk('IDAT', deflateSync(rows, { level: 9 })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
