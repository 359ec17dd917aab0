import { sortNaturally } from '../../domain/text.js';
import Picker from './Picker.js';

const ProjectPicker = ({ projects, ...props }) => (
  <Picker
    {...props}
    label="Project"
    options={sortNaturally(projects).map(({ id, name, client }) => ({
      id,
      name,
      detail: client,
    }))}
  />
);

export default ProjectPicker;
