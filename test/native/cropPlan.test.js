/** @jest-environment node */
import fc from 'fast-check';
import { cropPlan, uprightSize } from '../../src/device/cropPlan.js';

const edge = fc.integer({ min: 100, max: 20000 });
const anyPicture = fc.record({ width: edge, height: edge });

// How many pixels the image editor's Android code reads past the edge of the
// bitmap that it decoded, in the worse direction.
const androidOverrun = (picture, { offset, size, displaySize }) => {
  const shrink = Math.min(
    size.width / displaySize.width,
    size.height / displaySize.height,
  );
  const step = 2 ** Math.floor(Math.log2(shrink));
  const along = (side, start) => {
    const length = displaySize[side] * shrink;
    const from = start + (size[side] - length) / 2;
    const end = Math.round(from / step) + Math.round(length / step);
    return end - Math.floor(picture[side] / step);
  };
  return Math.max(
    along('width', offset.x),
    along('height', offset.y),
    // An EXIF turn measures the offset from the opposite edge.
    along('width', picture.width - size.width - offset.x),
    along('height', picture.height - size.height - offset.y),
  );
};

test('a large photo shrinks to the long edge and keeps its shape', () => {
  const { displaySize } = cropPlan({ width: 3024, height: 4032 }, 2048);

  expect(displaySize).toEqual({ width: 1536, height: 2048 });
});

test('a small photo stays whole and is not enlarged', () => {
  const size = { width: 641, height: 479 };

  expect(cropPlan(size, 2048)).toMatchObject({ size, displaySize: size });
});

test('a crop trims at most a thousandth of the long edge', () => {
  fc.assert(
    fc.property(anyPicture, picture => {
      const trimmed = picture.width - cropPlan(picture, 2048).size.width;
      return trimmed <= Math.max(picture.width, picture.height) / 1000;
    }),
  );
});

test('a crop never overruns the bitmap that Android decodes', () => {
  fc.assert(
    fc.property(
      anyPicture,
      picture => androidOverrun(picture, cropPlan(picture, 2048)) <= 0,
    ),
    { numRuns: 5000 },
  );
});

test('an upright photo stored on its side is reported upright', () => {
  const stored = { width: 2048, height: 1536 };

  expect(uprightSize(stored, { width: 3024, height: 4032 })).toEqual({
    width: 1536,
    height: 2048,
  });
});
