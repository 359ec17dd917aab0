import { useState } from 'react';

/** One of `projects`: at first the one worked on last, then the one picked. */
const usePickedProject = projects => {
  const [pickedId, pick] = useState(null);
  const project =
    projects.find(({ id }) => id === pickedId) ??
    [...projects].sort((a, b) => b.updatedAt - a.updatedAt)[0];

  // Pinned at once, so that a teammate's work elsewhere does not switch it.
  if (project && project.id !== pickedId) {
    pick(project.id);
  }
  return [project, pick];
};

export default usePickedProject;
