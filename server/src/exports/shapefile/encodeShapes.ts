import { isClockwise, normalizeSignedDeg, type LatLng } from '@swardline/core';

const POINT_SHAPE_TYPE = 1;
const POLYGON_SHAPE_TYPE = 5;
const FILE_CODE = 9994;
const FILE_VERSION = 1000;

const FILE_HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
const INDEX_ENTRY_BYTES = 8;
const POINT_HEADER_BYTES = 4;
const POLYGON_HEADER_BYTES = 48;
const POSITION_BYTES = 16;
/** The format counts lengths and offsets in 16-bit words. */
const WORD_BYTES = 2;

export interface ShapeFiles {
  shp: Buffer;
  shx: Buffer;
}

function writePosition(buffer: Buffer, offset: number, { lat, lng }: LatLng): void {
  buffer.writeDoubleLE(lng, offset);
  buffer.writeDoubleLE(lat, offset + 8);
}

function writeBounds(buffer: Buffer, offset: number, positions: readonly LatLng[]): void {
  if (positions.length === 0) return;
  [Math.min, Math.max].forEach((selectBound, cornerIndex) => {
    const corner = positions.reduce((bound, { lat, lng }) => ({
      lat: selectBound(bound.lat, lat),
      lng: selectBound(bound.lng, lng),
    }));
    writePosition(buffer, offset + cornerIndex * POSITION_BYTES, corner);
  });
}

function createFile(shapeType: number, bodyBytes: number, positions: readonly LatLng[]): Buffer {
  const file = Buffer.alloc(FILE_HEADER_BYTES + bodyBytes);
  file.writeInt32BE(FILE_CODE, 0);
  file.writeInt32BE(file.length / WORD_BYTES, 24);
  file.writeInt32LE(FILE_VERSION, 28);
  file.writeInt32LE(shapeType, 32);
  writeBounds(file, 36, positions);
  return file;
}

function encodeFiles(
  shapeType: number,
  shapes: Buffer[],
  positions: readonly LatLng[],
): ShapeFiles {
  const bodyBytes = shapes.reduce((bytes, shape) => bytes + RECORD_HEADER_BYTES + shape.length, 0);
  const shp = createFile(shapeType, bodyBytes, positions);
  const shx = createFile(shapeType, shapes.length * INDEX_ENTRY_BYTES, positions);
  let recordOffset = FILE_HEADER_BYTES;
  shapes.forEach((shape, index) => {
    const entryOffset = FILE_HEADER_BYTES + index * INDEX_ENTRY_BYTES;
    shx.writeInt32BE(recordOffset / WORD_BYTES, entryOffset);
    shx.writeInt32BE(shape.length / WORD_BYTES, entryOffset + 4);
    shp.writeInt32BE(index + 1, recordOffset);
    shp.writeInt32BE(shape.length / WORD_BYTES, recordOffset + 4);
    shp.set(shape, recordOffset + RECORD_HEADER_BYTES);
    recordOffset += RECORD_HEADER_BYTES + shape.length;
  });
  return { shp, shx };
}

function encodePoint(position: LatLng): Buffer {
  // Every byte is written below, and a pooled allocation is much faster for a small buffer.
  const shape = Buffer.allocUnsafe(POINT_HEADER_BYTES + POSITION_BYTES);
  shape.writeInt32LE(POINT_SHAPE_TYPE, 0);
  writePosition(shape, POINT_HEADER_BYTES, position);
  return shape;
}

function encodePolygon(ring: readonly LatLng[]): Buffer {
  const ringCount = 1;
  const shape = Buffer.alloc(POLYGON_HEADER_BYTES + ring.length * POSITION_BYTES);
  shape.writeInt32LE(POLYGON_SHAPE_TYPE, 0);
  writeBounds(shape, 4, ring);
  shape.writeInt32LE(ringCount, 36);
  shape.writeInt32LE(ring.length, 40);
  ring.forEach((position, index) => {
    writePosition(shape, POLYGON_HEADER_BYTES + index * POSITION_BYTES, position);
  });
  return shape;
}

/**
 * Returns a closed, clockwise ring, because readers treat a counterclockwise ring as a hole.
 * Longitudes continue past ±180, so that a shape on that meridian does not span the globe.
 */
function createOuterRing(vertices: readonly LatLng[]): LatLng[] {
  const [first] = vertices;
  if (!first) throw new RangeError('`vertices` must not be empty');
  const ring = [...vertices, first].map(({ lat, lng }) => ({
    lat,
    lng: first.lng + normalizeSignedDeg(lng - first.lng),
  }));
  return isClockwise(vertices) ? ring : ring.reverse();
}

export function encodePoints(positions: readonly LatLng[]): ShapeFiles {
  return encodeFiles(POINT_SHAPE_TYPE, positions.map(encodePoint), positions);
}

export function encodePolygons(polygons: readonly { vertices: readonly LatLng[] }[]): ShapeFiles {
  const rings = polygons.map((polygon) => createOuterRing(polygon.vertices));
  return encodeFiles(POLYGON_SHAPE_TYPE, rings.map(encodePolygon), rings.flat());
}
