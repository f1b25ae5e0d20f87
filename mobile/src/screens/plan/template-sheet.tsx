import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { useOverlay } from '@/components/overlay';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { summarizePlan } from '@/domain/plan';
import { planTemplates, type PlanTemplate } from '@/domain/plan-templates';

export function TemplateSheet({ onChoose }: { onChoose: (template: PlanTemplate) => void }): ReactElement {
  const { close } = useOverlay();
  return (
    <Sheet title="Templates">
      <Card>
        {planTemplates.map((template) => (
          <Row
            key={template.name}
            title={template.name}
            detail={summarizePlan(template)}
            onPress={() => close(() => onChoose(template))}
          />
        ))}
      </Card>
    </Sheet>
  );
}
