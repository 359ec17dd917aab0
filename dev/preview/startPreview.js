import { startProcess } from '../backEnd/startProcess.js';
import { PORTS } from '../local.js';

/** Port 0 takes any that is free. */
export const startPreview = async (port = PORTS.preview) => {
  const preview = await startProcess({
    name: 'The preview',
    command: process.execPath,
    args: ['dev/preview/serve.js', String(port)],
    readyText: 'Preview at',
  });
  return { ...preview, url: preview.readyLine.match(/http:\S+/)[0] };
};
