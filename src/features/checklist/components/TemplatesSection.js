import { IconButton, ListRow, RowGroup, Section, WaitingToSync } from '../../../components';
import { CATEGORY_LABELS } from '../checklistRules';
import { useChecklistTemplates } from '../hooks/useChecklistTemplates';

export function TemplatesSection() {
  const { templates, deleteTemplates } = useChecklistTemplates();
  if (templates.length === 0) {
    return null;
  }
  return (
    <Section title="Kept for future tournaments">
      <RowGroup>
        {templates.map((template) => (
          <ListRow
            key={template.id}
            icon="pin"
            title={template.label}
            subtitle={CATEGORY_LABELS[template.category]}
            action={
              <IconButton
                variant="plain"
                icon="close"
                color="textMuted"
                label={`Remove ${template.label} from future tournaments`}
                onPress={() => deleteTemplates(template)}
              />
            }
          >
            <WaitingToSync id={template.id} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
