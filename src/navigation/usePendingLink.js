import { useEffect, useState } from 'react';
import useServices from '../hooks/useServices.js';

const PROJECT_LINK = /^lampwalk:\/\/projects\/([^/?#]+)/i;

/** The last link opened, `{ projectId, settle }`, which waits through sign-in. */
const usePendingLink = () => {
  const { links, crashReporter } = useServices();
  const [link, setLink] = useState(null);

  useEffect(() => {
    const receive = url => {
      const projectId = url?.match(PROJECT_LINK)?.[1];
      if (projectId) {
        setLink({ projectId, settle: () => setLink(null) });
      }
    };
    links.initialUrl().then(receive, crashReporter.report);
    return links.subscribe(receive);
  }, [crashReporter, links]);

  return link;
};

export default usePendingLink;
