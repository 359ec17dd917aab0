import moment from 'moment';
import { capitalised, counted, dotted } from '../../../domain/wording.js';
import Icon from '../../controls/Icon.js';
import Row from '../../controls/Row.js';

const ProjectRow = ({ project, onPress }) => {
  const isStreet = project.type === 'street';
  const size = isStreet
    ? counted(project.pointCount, 'point')
    : counted(project.lampCount, 'lamp');

  return (
    <Row
      icon={isStreet ? 'road-variant' : 'office-building'}
      title={project.name}
      details={[
        dotted(project.client, project.jobNumber && `Job ${project.jobNumber}`),
        dotted(capitalised(project.type), size),
        `Updated ${moment(project.updatedAt).format('D MMM YYYY, HH:mm')}`,
      ]}
      trailing={<Icon name="chevron-right" />}
      onPress={onPress}
    />
  );
};

export default ProjectRow;
