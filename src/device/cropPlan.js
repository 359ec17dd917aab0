/** The crop that makes the image editor fit an upright picture in `longEdge`. */
export const cropPlan = ({ width, height }, longEdge) => {
  // From twice the target up, Android decodes every nth pixel and rounds the
  // crop, which can then overrun the bitmap. A margin of n pixels prevents it.
  // It goes on every side, since the stored pixels may be turned any way.
  const shrink = Math.max(width, height) / longEdge;
  const margin = shrink < 2 ? 0 : Math.floor(shrink);
  const size = { width: width - 2 * margin, height: height - 2 * margin };

  const scale = Math.min(1, longEdge / Math.max(size.width, size.height));
  const scaled = edge => Math.max(1, Math.round(edge * scale));

  return {
    offset: { x: margin, y: margin },
    size,
    displaySize: { width: scaled(size.width), height: scaled(size.height) },
  };
};

/** Android reports the size of the stored pixels, before their EXIF turn. */
export const uprightSize = (resized, original) => {
  const long = Math.max(resized.width, resized.height);
  const short = Math.min(resized.width, resized.height);
  return original.width >= original.height
    ? { width: long, height: short }
    : { width: short, height: long };
};
