import { describeEquipment } from '../../../domain/records/equipment.js';
import { sortNaturally } from '../../../domain/text.js';
import Button from '../../controls/Button.js';
import EmptyState from '../../controls/EmptyState.js';
import List from '../../controls/List.js';
import Row from '../../controls/Row.js';
import Screen from '../../controls/Screen.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useOpen from '../../hooks/useOpen.js';
import useProject from '../../hooks/useProject.js';
import useRecords from '../../hooks/useRecords.js';

const TemplatesScreen = () => {
  const open = useOpen();
  const project = useProject();
  const templates = useRecords('templates');

  return (
    <Screen
      title="Templates"
      subtitle={project.name}
      footer={
        <Button
          kind="main"
          label="+ Template"
          onPress={() => open('TemplateForm')}
        />
      }
    >
      <WhenLoaded lists={[templates]}>
        <List
          rows={sortNaturally(templates.rows)}
          empty={
            <EmptyState
              icon="content-copy"
              title="No templates yet"
              message="A template fills in a point’s pole and luminaire. Add one for each usual kind."
            />
          }
          renderRow={record => (
            <Row
              icon="content-copy"
              title={record.name}
              details={[describeEquipment(record)]}
              onPress={() => open('TemplateForm', { record })}
            />
          )}
        />
      </WhenLoaded>
    </Screen>
  );
};

export default TemplatesScreen;
