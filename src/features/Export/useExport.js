import { useState } from 'react';
import { exportProject } from '../../controllers/exportProject.js';
import useAction from '../../hooks/useAction.js';
import useServices from '../../hooks/useServices.js';

const useExport = project => {
  const services = useServices();
  const { run, busy, problem } = useAction();
  const [chosenFormat, chooseFormat] = useState('CSV');
  const [progress, setProgress] = useState(0);

  const formats = project?.type === 'street' ? ['CSV', 'GeoJSON'] : ['CSV'];
  const format = formats.includes(chosenFormat) ? chosenFormat : 'CSV';

  const start = () =>
    run(() => {
      setProgress(0);
      return exportProject(services, {
        projectId: project.id,
        format,
        onProgress: setProgress,
      });
    });

  return { formats, format, chooseFormat, start, progress, busy, problem };
};

export default useExport;
