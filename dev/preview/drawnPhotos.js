const [WIDTH, HEIGHT] = [1600, 1200];

const fill = (pen, color, corners) => {
  pen.fillStyle = color;
  pen.beginPath();
  corners.forEach(([x, y]) => pen.lineTo(x * WIDTH, y * HEIGHT));
  pen.fill();
};

const drawRoom = hue => {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext('2d');
  const shade = lightness => `hsl(${hue} 18% ${lightness}%)`;
  const band = (top, bottom, topInset, bottomInset) => [
    [topInset, top],
    [1 - topInset, top],
    [1 - bottomInset, bottom],
    [bottomInset, bottom],
  ];

  fill(pen, shade(58), band(0, 1, 0, 0));
  fill(pen, shade(76), band(0, 0.42, 0, 0.25));
  fill(pen, shade(68), band(0.42, 0.8, 0.25, 0.25));
  fill(pen, shade(32), band(0.8, 1, 0.25, 0));
  fill(pen, '#bfe0f5', band(0.5, 0.68, 0.38, 0.38));
  fill(pen, '#fffbe6', band(0.06, 0.18, 0.32, 0.36));
  fill(pen, '#fffbe6', band(0.27, 0.34, 0.39, 0.41));
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
};

/** What the preview's camera and photo library hand over: rooms, as JPEG blobs. */
export const drawPhotos = () => Promise.all([35, 200, 120, 340].map(drawRoom));
